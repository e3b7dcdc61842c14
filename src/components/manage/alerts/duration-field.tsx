import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { TextField } from '@/components/ui/text-field';
import { type AlertFormValues, DEFAULT_ALERT_DURATION_MINUTES } from '@domain/alerts/input';

import { ChipsField } from '../form/chips-field';

const UNITS = ['minutes', 'hours', 'days'] as const;
type DurationUnit = (typeof UNITS)[number];

const MINUTES_PER_UNIT: Record<DurationUnit, number> = { minutes: 1, hours: 60, days: 24 * 60 };
const PRESETS: [count: number, unit: DurationUnit][] = [
  [1, 'hours'],
  [6, 'hours'],
  [24, 'hours'],
  [3, 'days'],
  [7, 'days'],
];
const CUSTOM_OPTION = 'custom';

interface CustomDuration {
  amountText: string;
  unit: DurationUnit;
}

function buildCustomDuration(minutes: number): CustomDuration {
  const unit = UNITS.filter((candidate) => minutes % MINUTES_PER_UNIT[candidate] === 0).at(-1) ?? 'minutes';
  return { amountText: String(minutes / MINUTES_PER_UNIT[unit]), unit };
}

export function DurationField(): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController<AlertFormValues, 'durationMinutes'>({ name: 'durationMinutes' });
  const { ref, value: minutes = DEFAULT_ALERT_DURATION_MINUTES, onChange } = field;
  const presetOptions = PRESETS.map(([count, unit]) => ({
    value: count * MINUTES_PER_UNIT[unit],
    label: t(`manageAlerts.duration.${unit}`, { count }),
  }));
  const [custom, setCustom] = useState(
    presetOptions.some(({ value }) => value === minutes) ? null : buildCustomDuration(minutes)
  );

  function updateCustom(duration: CustomDuration): void {
    setCustom(duration);
    onChange(Math.round(Number(duration.amountText.replace(',', '.')) * MINUTES_PER_UNIT[duration.unit]));
  }

  function selectOption(option: number | typeof CUSTOM_OPTION): void {
    if (option === CUSTOM_OPTION) return setCustom(custom ?? buildCustomDuration(minutes));
    setCustom(null);
    onChange(option);
  }

  return (
    <>
      <ChipsField<number | typeof CUSTOM_OPTION>
        label={t('manageAlerts.duration.label')}
        hint={t('manageAlerts.duration.hint')}
        options={[...presetOptions, { value: CUSTOM_OPTION, label: t('manageAlerts.duration.custom') }]}
        value={custom ? CUSTOM_OPTION : minutes}
        onChange={selectOption}
      />
      {custom ? (
        <>
          <TextField
            ref={ref}
            label={t('manageAlerts.duration.amount')}
            inputMode="decimal"
            value={custom.amountText}
            error={fieldState.error?.message}
            onChangeText={(amountText) => updateCustom({ ...custom, amountText })}
          />
          <ChipGroup
            layout="wrap"
            label={t('manageAlerts.duration.unit')}
            options={UNITS.map((unit) => ({ value: unit, label: t(`manageAlerts.duration.units.${unit}`) }))}
            value={custom.unit}
            onChange={(unit) => updateCustom({ ...custom, unit })}
          />
        </>
      ) : null}
    </>
  );
}
