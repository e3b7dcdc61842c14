import type { Href } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/lib/navigation';
import { useCurrentFollow, useFollowsStore } from '@/stores/follows/store';

import { useIsCompactLayout } from '../ui/compact-layout';
import { IconButton } from '../ui/icon-button';
import { Heading, Text } from '../ui/text';
import { type ColumnWidth, ContentColumn } from './content-column';
import { ScreenSubtitleContext } from './screen-subtitle';

export interface ScreenHeaderProps {
  /** Short, because the header stays on screen. An item's own title belongs in the body. */
  title: string;
  /** Shows Back, which goes here when there is no history. Tabs omit it. */
  backHref?: Href;
  /** Names the current community beneath the title, for a follower of several. */
  showsCommunity?: boolean;
  actions?: ReactNode;
  width?: ColumnWidth;
}

function Subtitle({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="secondary" numberOfLines={1}>
      {text}
    </Text>
  );
}

function CommunityName(): ReactElement | null {
  const name = useCurrentFollow()?.community.name;
  const hasSeveralFollows = useFollowsStore(({ follows }) => follows.length > 1);
  return hasSeveralFollows ? <Subtitle text={name} /> : null;
}

export function ScreenHeader({ title, backHref, showsCommunity, actions, width }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const subtitle = use(ScreenSubtitleContext);
  const regularVariant = backHref ? 'heading' : 'title';
  const titleVariant = useIsCompactLayout() ? 'label' : regularVariant;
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
        <View className="flex-1">
          <Heading level={1} variant={titleVariant}>
            {title}
          </Heading>
          {showsCommunity ? <CommunityName /> : <Subtitle text={subtitle} />}
        </View>
        {actions ? <View className="flex-row items-center">{actions}</View> : null}
      </ContentColumn>
    </View>
  );
}
