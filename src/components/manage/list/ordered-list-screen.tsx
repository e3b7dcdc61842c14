import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ManagedItemByKind, type OrderedKind, reorderItems } from '@/api/manage/content';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { refreshAfterWrite } from '@/stores/manage/query-client';
import { showToast } from '@/stores/toast';
import type { ContentItem } from '@domain/common/schema';

import { ActionIconButton } from '../common/action-button';
import { useManagedCommunity } from '../shell/managed-community';
import { ContentListScreen } from './content-list-screen';
import type { RowContext } from './paged-list-screen';

interface RowText {
  name: string;
  detail?: string;
}

interface ReorderRowProps extends RowText, RowContext<ContentItem> {
  kind: OrderedKind;
}

function ReorderRow({ kind, name, detail, index, items, isSearching }: ReorderRowProps): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();

  async function moveItem(targetIndex: number): Promise<void> {
    const ids = items.map(({ id }) => id);
    ids.splice(targetIndex, 0, ...ids.splice(index, 1));
    // Sending only the affected range preserves another manager's moves elsewhere in the list.
    const movedIds = ids.slice(Math.min(index, targetIndex), Math.max(index, targetIndex) + 1);
    await reorderItems(community.id, kind, movedIds).finally(() => refreshAfterWrite(community.id));
    showToast(t('manageContent.order.moved', { position: targetIndex + 1 }));
  }

  const moves = [
    { direction: 'top', icon: ArrowUpToLine, targetIndex: 0 },
    { direction: 'up', icon: ArrowUp, targetIndex: index - 1 },
    { direction: 'down', icon: ArrowDown, targetIndex: index + 1 },
  ] as const;
  const subtitle = isSearching ? t('manageContent.order.searching') : detail;
  return (
    <Card className="flex-row flex-wrap items-center justify-end p-1">
      <View className="shrink grow basis-[8rem] px-3 py-2">
        <Text variant="label">{name}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      </View>
      <View className="flex-row">
        {moves.map(({ direction, icon, targetIndex }) => (
          <ActionIconButton
            key={direction}
            icon={icon}
            label={t(`manageContent.order.${direction}`, { name })}
            isDisabled={isSearching || targetIndex === index || !items[targetIndex]}
            onPress={() => moveItem(targetIndex)}
          />
        ))}
      </View>
    </Card>
  );
}

interface OrderedListScreenProps<Kind extends OrderedKind> {
  kind: Kind;
  renderItem: (item: ManagedItemByKind[Kind]) => ReactElement;
  /** The text of the compact row that replaces `renderItem` while reordering. */
  getRowText: (item: ManagedItemByKind[Kind]) => RowText;
  /** Buttons beside Change order. */
  actions?: ReactNode;
}

/** `ContentListScreen` with a mode that reorders the items by buttons. */
export function OrderedListScreen<Kind extends OrderedKind>({
  kind,
  renderItem,
  getRowText,
  actions,
}: OrderedListScreenProps<Kind>): ReactElement {
  const { t } = useTranslation();
  const { counts } = useManagedCommunity();
  const [isReordering, setIsReordering] = useState(false);
  const section: OrderedKind = kind;
  return (
    <ContentListScreen
      kind={kind}

      renderItem={(item, context) =>
        isReordering ? <ReorderRow kind={kind} {...getRowText(item)} {...context} /> : renderItem(item)
      }
      listHeader={
        <>
          <View className="flex-row flex-wrap gap-2">
            {isReordering || counts[section] > 1 ? (
              <Button
                variant="tinted"
                icon={isReordering ? Check : ArrowUpDown}
                label={t(isReordering ? 'manageContent.order.finish' : 'manageContent.order.start')}
                onPress={() => setIsReordering(!isReordering)}
              />
            ) : null}
            {isReordering ? null : actions}
          </View>
          {isReordering ? <Text variant="secondary">{t(`manageContent.order.hints.${section}`)}</Text> : null}
        </>
      }
    />
  );
}
