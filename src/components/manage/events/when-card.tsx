import { type ReactElement, useState } from 'react';
import { useController, type UseControllerReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField } from '@/components/ui/form-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { formatDay } from '@domain/common/date-format';
import {
  calculateShiftedEnd,
  type LocalEventValues,
  type LocalTimeRange,
  toCalendarTimestamp,
} from '@domain/events/form-values';
import type { LocalDateTime } from '@domain/events/local-date-time';

import { FormCard } from '../form/form-card';
import { useManagedCommunity } from '../shell/managed-community';
import { DateTimeInput } from './date-time-input';
import { RepeatFields } from './repeat-fields';

interface DateTimeFieldProps {
  controller: UseControllerReturn<LocalEventValues, keyof LocalTimeRange>;
  isAllDay: boolean;
  onChange: (value: LocalDateTime) => void;
}

function DateTimeField({ controller, isAllDay, onChange }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { ref, name, value } = controller.field;
  const { error, invalid } = controller.fieldState;
  const modes: (keyof LocalDateTime)[] = isAllDay ? ['date'] : ['date', 'time'];
  const label = t(`manageContent.events.${name}.${isAllDay ? 'allDayLabel' : 'label'}`);
  // The date is also given in words, because a browser may display the month before the day.
  const calendarTimestamp = toCalendarTimestamp(value.date);
  const hint = calendarTimestamp ? formatDay(calendarTimestamp, 'UTC') : t('manageContent.events.chooseDate');
  return (
    <View role="group" aria-label={label} className="shrink grow basis-[20rem]">
      <FormField label={label} hint={hint} error={error?.message}>
        <View className="flex-row flex-wrap items-center gap-2">
          {modes.map((mode) => (
            <DateTimeInput
              key={mode}
              ref={mode === 'date' ? ref : undefined}
              mode={mode}
              label={t(`manageContent.events.${name}.${mode}`)}
              value={value[mode]}
              isInvalid={invalid}
              onChange={(part) => onChange({ ...value, [mode]: part })}
            />
          ))}
        </View>
      </FormField>
    </View>
  );
}

export function WhenCard({ canRepeat }: { canRepeat: boolean }): ReactElement {
  const { t } = useTranslation();
  const { community } = useManagedCommunity();
  const allDay = useController<LocalEventValues, 'allDay'>({ name: 'allDay', rules: { deps: ['startsAt', 'endsAt'] } });
  const start = useController<LocalEventValues, keyof LocalTimeRange>({
    name: 'startsAt',
    rules: { deps: 'recurrence.until' },
  });
  const end = useController<LocalEventValues, keyof LocalTimeRange>({ name: 'endsAt' });
  const [initialRange] = useState({ startsAt: start.field.value, endsAt: end.field.value });
  const [isEndEdited, setIsEndEdited] = useState(false);

  // The event keeps its length until the user sets the end. After that, only a one-day event's date follows.
  function calculateEnd(startsAt: LocalDateTime): LocalDateTime {
    const endsAt = end.field.value;
    if (!isEndEdited) return calculateShiftedEnd(initialRange, startsAt) ?? endsAt;
    return endsAt.date === start.field.value.date ? { ...endsAt, date: startsAt.date } : endsAt;
  }

  function changeStart(startsAt: LocalDateTime): void {
    start.field.onChange(startsAt);
    end.field.onChange(calculateEnd(startsAt));
  }

  function changeEnd(endsAt: LocalDateTime): void {
    setIsEndEdited(true);
    end.field.onChange(endsAt);
  }

  const isAllDay = Boolean(allDay.field.value);
  return (
    <FormCard
      title={t('manageContent.events.when')}
      description={t('manageContent.events.timeZoneHint', { name: community.name })}
    >
      <View className="-mx-4 border-y border-divider">
        <SwitchRow label={t('manageContent.events.allDay')} value={isAllDay} onChange={allDay.field.onChange} />
      </View>
      <View className="flex-row flex-wrap gap-4">
        <DateTimeField controller={start} isAllDay={isAllDay} onChange={changeStart} />
        <DateTimeField controller={end} isAllDay={isAllDay} onChange={changeEnd} />
      </View>
      {canRepeat ? <RepeatFields startDate={start.field.value.date} /> : null}
    </FormCard>
  );
}
