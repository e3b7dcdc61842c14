import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/lib/navigation';

import { IconButton } from '../ui/icon-button';
import { Heading } from '../ui/text';
import { type ColumnWidth, ContentColumn } from './content-column';

export interface ScreenHeaderProps {
  /** Short, because the header stays on screen. An item's own title belongs in the body. */
  title: string;
  /** Shows Back, which goes here when there is no history. Tabs omit it. */
  backHref?: Href;
  actions?: ReactNode;
  width?: ColumnWidth;
}

export function ScreenHeader({ title, backHref, actions, width }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="border-b border-divider bg-card" style={{ paddingTop: insets.top }}>
      <ContentColumn width={width} className="min-h-16 flex-row items-center gap-1 py-1">
        {backHref ? (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={() => navigateBack(backHref)}
            className="-ml-3"
          />
        ) : null}
        <Heading level={1} variant={backHref ? 'heading' : 'title'} className="flex-1">
          {title}
        </Heading>
        {actions ? <View className="flex-row items-center">{actions}</View> : null}
      </ContentColumn>
    </View>
  );
}
