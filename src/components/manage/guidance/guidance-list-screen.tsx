import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GUIDANCE_ICON_STYLES } from '@/components/prepare/guidance-icons';
import { IconTile } from '@/components/ui/icon-tile';

import { ContentRow } from '../list/item-row';
import { OrderedListScreen } from '../list/ordered-list-screen';

export function GuidanceListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderedListScreen
      kind="guidance"
      getRowText={({ title }) => ({ name: title })}
      renderItem={(topic) => (
        <ContentRow
          kind="guidance"
          item={topic}
          title={topic.title}
          subtitle={t('manageContent.guidance.stepCount', { count: topic.steps.length })}
          leading={<IconTile {...GUIDANCE_ICON_STYLES[topic.icon]} />}
        />
      )}
    />
  );
}
