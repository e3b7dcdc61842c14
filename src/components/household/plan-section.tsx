import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInputProps, View } from 'react-native';

import { setPlanField, useHouseholdPlanStore } from '@/stores/household-plan';
import type { Tone } from '@domain/common/palette';
import type { PlanField, PlanSectionId } from '@domain/household/plan';

import { MetaLine } from '../common/meta-line';
import { CallButtons } from '../prepare/call-buttons';
import { Card } from '../ui/card';
import { IconTile } from '../ui/icon-tile';
import { Heading } from '../ui/text';
import { TextField } from '../ui/text-field';

const SECTION_ICON_STYLES: Record<PlanSectionId, { icon: LucideIcon; tone: Tone }> = {
  meeting: { icon: MapPin, tone: 'info' },
  contacts: { icon: Phone, tone: 'good' },
  home: { icon: House, tone: 'warning' },
  people: { icon: Users, tone: 'violet' },
};

const INPUT_PROPS: Partial<Record<PlanField, Pick<TextInputProps, 'inputMode' | 'multiline'>>> = {
  outOfAreaPhone: { inputMode: 'tel' },
  neighbourPhone: { inputMode: 'tel' },
  members: { multiline: true },
  medicalNeeds: { multiline: true },
  notes: { multiline: true },
};

function PlanInput({ field }: { field: PlanField }): ReactElement {
  const { t } = useTranslation();
  const text = useHouseholdPlanStore((state) => state.plan[field] ?? '');
  const isUnsaved = useHouseholdPlanStore((state) => state.unsavedFields.includes(field));
  return (
    <View className="gap-2">
      <TextField
        label={t(`household.fields.${field}.label`)}
        hint={t(`household.fields.${field}.hint`)}
        error={isUnsaved ? t('household.notSaved') : undefined}
        value={text}
        onChangeText={(newText) => setPlanField(field, newText)}
        // A browser may sync its autofill history to the cloud.
        autoComplete="off"
        {...INPUT_PROPS[field]}
      />
      <CallButtons text={text} variant="tinted" />
    </View>
  );
}

export function PlanSection({ id, fields }: { id: PlanSectionId; fields: readonly PlanField[] }): ReactElement {
  const { t } = useTranslation();
  const isSaved = useHouseholdPlanStore(
    ({ plan, unsavedFields }) =>
      fields.some((field) => plan[field]) && !fields.some((field) => unsavedFields.includes(field))
  );
  return (
    <Card className="gap-4 rounded-xl">
      <View className="flex-row items-center gap-3">
        <IconTile size="small" {...SECTION_ICON_STYLES[id]} />
        <Heading className="flex-1">{t(`household.sections.${id}`)}</Heading>
      </View>
      {fields.map((field) => (
        <PlanInput key={field} field={field} />
      ))}
      {isSaved ? <MetaLine icon={Check} text={t('household.saved')} /> : null}
    </Card>
  );
}
