import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useIsWideScreen } from '@/hooks/use-is-wide-screen';
import { confirmAndDeleteItem } from '@/stores/manage/item-deletion';
import type { ContentItem } from '@domain/common/schema';
import type { ContentKind } from '@domain/sync/content-kinds';

import { ActionIconButton } from '../common/action-button';
import { buildManagePath } from '../shell/sections';

const BODY_CLASSES = 'shrink grow basis-[15rem] flex-row flex-wrap items-center gap-3 p-4';

interface ItemRowProps {
  title: string;
  subtitle?: string;
  /** An icon tile, a date tile or a thumbnail. */
  leading?: ReactNode;
  /** Pills and meta lines, beneath the subtitle. */
  children?: ReactNode;
  /** Labelled buttons: at the row's end on a wide screen, and in a footer on a phone. */
  actions?: ReactNode;
  /** An icon button at the row's end. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ItemRow({
  title,
  subtitle,
  leading,
  children,
  actions,
  trailing,
  onPress,
}: ItemRowProps): ReactElement {
  const isWideScreen = useIsWideScreen();
  const body = (
    <>
      {leading}
      <View className="shrink grow basis-[8rem] gap-1">
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {children ? <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">{children}</View> : null}
      </View>
    </>
  );
  return (
    <Card className="flex-row flex-wrap items-center justify-end p-0">
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          className={`${BODY_CLASSES} rounded-lg active:opacity-70 web:-outline-offset-2 web:hover:bg-hover`}
        >
          {body}
        </Pressable>
      ) : (
        <View className={BODY_CLASSES}>{body}</View>
      )}
      {actions && isWideScreen ? (
        <View className="max-w-full flex-row flex-wrap justify-end p-1">{actions}</View>
      ) : null}
      {trailing ? <View className="p-1">{trailing}</View> : null}
      {actions && !isWideScreen ? (
        <View className="w-full flex-row flex-wrap border-t border-divider">{actions}</View>
      ) : null}
    </Card>
  );
}

interface ContentRowProps extends Omit<ItemRowProps, 'onPress' | 'trailing'> {
  kind: ContentKind;
  item: ContentItem;
  /** Replaces the standard confirmation and deletion. */
  onDelete?: () => Promise<unknown>;
}

/** An `ItemRow` that opens the item's form and ends with Delete. */
export function ContentRow({ kind, item, onDelete, ...rowProps }: ContentRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ItemRow
      {...rowProps}
      onPress={() => router.push(buildManagePath(item.communityId, kind, item.id))}
      trailing={
        <ActionIconButton
          icon={Trash}
          label={t('manage.deletion.actionFor', { name: rowProps.title })}
          onPress={onDelete ?? (() => confirmAndDeleteItem(kind, item, rowProps.title))}
        />
      }
    />
  );
}
