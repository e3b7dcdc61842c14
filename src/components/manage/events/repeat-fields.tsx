import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChipOption } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { i18n } from '@/lib/i18n';
import { useNow } from '@/stores/clock';
import { formatDate, formatInTimeZone } from '@domain/common/date-format';
import {
  getDefaultRepeatUntil,
  listRepeatDates,
  type LocalEventValues,
  type RepeatRule,
  toCalendarTimestamp,
} from '@domain/events/form-values';
import { getWeekdayPosition } from '@domain/events/recurrence';

import { ChipsField } from '../form/chips-field';
import { DateTimeInput } from './date-time-input';

const FIXED_RULES = ['never', 'weekly', 'fortnightly'] as const;
const ORDINALS = ['first', 'second', 'third', 'fourth'] as const;

/** A fourth weekday may also be the month's last, and a fifth is offered only as the last. */
function buildRuleOptions(calendarTimestamp: string): ChipOption<RepeatRule>[] {
  const { ordinal, isLast } = getWeekdayPosition(calendarTimestamp, 'UTC');
  const formatMonthlyLabel = (position: (typeof ORDINALS)[number] | 'last'): string =>
    i18n.t('manageContent.events.repeat.monthly', {
      position: i18n.t(`manageContent.events.repeat.ordinals.${position}`),
      weekday: formatInTimeZone(calendarTimestamp, 'UTC', 'EEEE'),
    });

  const options: ChipOption<RepeatRule>[] = FIXED_RULES.map((value) => ({
    value,
    label: i18n.t(`manageContent.events.repeat.${value}`),
  }));
  const ordinalName = ORDINALS[ordinal - 1];
  if (ordinalName) options.push({ value: 'monthly', label: formatMonthlyLabel(ordinalName) });
  if (isLast) options.push({ value: 'monthly_last', label: formatMonthlyLabel('last') });
  return options;
}

export function RepeatFields({ startDate }: { startDate: string }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { value: rule, onChange: setRule } = useController<LocalEventValues, 'recurrence.rule'>({
    name: 'recurrence.rule',
    rules: { deps: 'recurrence.until' },
  }).field;
  const {
    field: { ref, value: until, onChange: setUntil },
    fieldState,
  } = useController<LocalEventValues, 'recurrence.until'>({ name: 'recurrence.until' });

  const calendarTimestamp = toCalendarTimestamp(startDate) ?? new Date(nowMs).toISOString();
  const options = buildRuleOptions(calendarTimestamp);
  // A new start date may offer only the other monthly rule, which then gives the same dates.
  const selectedOption = options.find(({ value }) => value === rule) ?? options.at(-1);
  const dates = listRepeatDates(calendarTimestamp, { rule, until });
  const lastDate = dates.at(-1);

  function changeRule(newRule: RepeatRule): void {
    if (rule === 'never' && newRule !== 'never') setUntil(getDefaultRepeatUntil(calendarTimestamp));
    setRule(newRule);
  }

  const untilLabel = t('manageContent.events.repeat.until');
  return (
    <>
      <ChipsField
        label={t('manageContent.events.repeat.label')}
        options={options}
        value={selectedOption?.value}
        onChange={changeRule}
      />
      {rule === 'never' ? null : (
        <FormField
          label={untilLabel}
          hint={t('manageContent.events.repeat.untilHint')}
          error={fieldState.error?.message}
        >
          <View className="flex-row">
            <DateTimeInput
              ref={ref}
              mode="date"
              label={untilLabel}
              value={until}
              isInvalid={fieldState.invalid}
              onChange={setUntil}
            />
          </View>
        </FormField>
      )}
      {lastDate ? (
        <Notice
          tone="info"
          icon={Repeat}
          message={t('manageContent.events.repeat.summary', { count: dates.length, date: formatDate(lastDate, 'UTC') })}
        />
      ) : null}
    </>
  );
}
