import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memo, type ReactElement } from 'react';

import { i18n } from '@/lib/i18n';

import { Box } from '../ui/box';
import { Heading, Text } from '../ui/text';

const RELATIVE_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Both keys are dates in the community's time zone, as `formatDateKey` writes them. */
export const DayHeading = memo(function DayHeading({
  dateKey,
  todayKey,
}: {
  dateKey: string;
  todayKey: string;
}): ReactElement {
  const date = parseISO(dateKey);
  const today = parseISO(todayKey);
  const relativeDayKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(date, today)];
  const dateText = format(date, date.getFullYear() === today.getFullYear() ? 'EEEE d MMMM' : 'EEEE d MMMM yyyy');
  return (
    <Box className="flex-row flex-wrap items-baseline gap-x-2 pt-3">
      <Heading variant="cardTitle" className="shrink">
        {relativeDayKey ? i18n.t(`events.${relativeDayKey}`) : dateText}
      </Heading>
      {relativeDayKey ? <Text className="shrink text-meta">{dateText}</Text> : null}
    </Box>
  );
});
