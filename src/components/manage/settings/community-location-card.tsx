import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { COMMUNITY_LIMITS, type CommunityUpdateFormValues } from '@domain/communities/input';
import { NATIONS } from '@domain/communities/schema';

import { CoordinatesField } from '../form/coordinates-field';
import { ControlledChipsField, ControlledTextField } from '../form/fields';
import { FormCard } from '../form/form-card';

/** The fields that creating and editing a community have in common. */
export function CommunityLocationCard(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<CommunityUpdateFormValues>();
  return (
    <FormCard title={t('manage.details.location')}>
      <ControlledTextField
        control={control}
        name="area"
        label={t('manage.details.area')}
        hint={t('manage.details.areaHint')}
        characterLimit={COMMUNITY_LIMITS.area}
      />
      <CoordinatesField
        control={control}
        latitudeName="centreLat"
        longitudeName="centreLng"
        label={t('manage.details.centre')}
      />
      <ControlledChipsField
        control={control}
        name="nation"
        label={t('manage.details.nation')}
        hint={t('manage.details.nationHint')}
        options={NATIONS.map((value) => ({ value, label: t(`labels.nation.${value}`) }))}
      />
      <ControlledTextField
        control={control}
        name="timeZone"
        label={t('manage.details.timeZone')}
        hint={t('manage.details.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormCard>
  );
}
