import { memo, type ReactElement } from 'react';

import { TONE_CLASSES } from '@/lib/theme/tones';
import { formatInTimeZone } from '@domain/common/date-format';
import type { Tone } from '@domain/common/palette';

import { Box } from '../ui/box';
import { useIsCompactLayout } from '../ui/compact-layout';
import { Text } from '../ui/text';

interface DateTileProps {
  timestamp: string;
  timeZone: string;
  tone: Tone;
}

/** Decorative and of fixed size: the text beside it also gives the date. */
export const DateTile = memo(function DateTile({ timestamp, timeZone, tone }: DateTileProps): ReactElement | null {
  if (useIsCompactLayout()) return null;

  const { fill, tint, ink } = TONE_CLASSES[tone];
  const [month, day] = formatInTimeZone(timestamp, timeZone, 'MMM d').split(' ');
  return (
    <Box aria-hidden className={`w-14 self-start overflow-hidden rounded-xl ${tint}`}>
      <Text
        variant="caption"
        allowFontScaling={false}
        className={`text-center text-[12px] uppercase leading-[22px] tracking-[1px] text-on-fill ${fill}`}
      >
        {month}
      </Text>
      <Text variant="title" allowFontScaling={false} className={`text-center text-[24px] leading-[38px] ${ink}`}>
        {day}
      </Text>
    </Box>
  );
});
