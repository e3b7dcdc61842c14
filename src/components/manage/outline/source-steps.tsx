import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { NumberedList } from '@/components/ui/numbered-list';
import { openLink } from '@/stores/device-actions';
import { getCommunityCentre } from '@domain/places/geometry';

import { FormCard } from '../form/form-card';
import { useManagedCommunity } from '../shell/managed-community';
import { buildSourceUrl, OUTLINE_SOURCES, type OutlineSourceName } from './outline-sources';

const STEP_KEYS = ['open', 'select', 'export'] as const;

interface SourceStepsProps {
  source: OutlineSourceName;
  onChange: (source: OutlineSourceName) => void;
}

export function SourceSteps({ source, onChange }: SourceStepsProps): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  return (
    <FormCard title={t('manageOutline.source.title')} description={t('manageOutline.source.description')}>
      <ChipGroup
        layout="wrap"
        label={t('manageOutline.source.label')}
        options={OUTLINE_SOURCES.map((value) => ({ value, label: t(`manageOutline.source.${value}.label`) }))}
        value={source}
        onChange={onChange}
      />
      <NumberedList items={STEP_KEYS.map((stepKey) => t(`manageOutline.source.${source}.${stepKey}`))} />
      <Button
        variant="secondary"
        icon={ExternalLink}
        label={t(`manageOutline.source.${source}.link`)}
        onPress={() => openLink(buildSourceUrl(source, getCommunityCentre(community)))}
        className="self-start"
      />
    </FormCard>
  );
}
