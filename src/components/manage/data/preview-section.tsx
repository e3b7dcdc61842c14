import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/section';
import { Card } from '@/components/ui/card';
import { RowGroup } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { CONFLICT_ACTIONS, type ImportResult } from '@domain/import/schema';
import { PLACE_LIMITS } from '@domain/places/input';

import { ChipsField } from '../form/chips-field';
import { PreviewRows } from './preview-rows';
import type { Importer } from './use-import';

export function PreviewSection({ importer, result }: { importer: Importer; result: ImportResult }): ReactElement {
  const { t } = useTranslation();
  const { settings, changeSettings } = importer;
  const hasDistantPlaces = settings.confirmDistance || result.problems.some(({ code }) => code === 'place_too_far');

  return (
    <Section title={t('manageData.preview.title')}>
      {hasDistantPlaces ? (
        <RowGroup>
          <SwitchRow
            label={t('manageData.preview.confirmDistance')}
            description={t('manageData.preview.confirmDistanceHint', { distance: PLACE_LIMITS.distanceKm })}
            value={settings.confirmDistance}
            onChange={(confirmDistance) => changeSettings({ confirmDistance })}
          />
        </RowGroup>
      ) : null}
      {result.conflictCount > 0 ? (
        <Card>
          <ChipsField
            label={t('manageData.preview.conflicts', { count: result.conflictCount })}
            options={CONFLICT_ACTIONS.map((value) => ({ value, label: t(`manageData.conflictActions.${value}`) }))}
            value={settings.onConflict}
            onChange={(onConflict) => changeSettings({ onConflict })}
          />
        </Card>
      ) : null}
      <PreviewRows result={result} />
    </Section>
  );
}
