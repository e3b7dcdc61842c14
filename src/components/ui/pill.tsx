import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { TONE_CLASSES } from '@/lib/theme/tones';
import type { Tone } from '@domain/common/palette';

import { Box } from './box';
import { Icon } from './icon';
import { Text } from './text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isFilled?: boolean;
}

export const Pill = memo(function Pill({ label, tone = 'neutral', icon, isFilled = false }: PillProps): ReactElement {
  const { fill, tint, ink } = TONE_CLASSES[tone];
  return (
    <Box
      className={`max-w-full flex-row items-center gap-1 self-start rounded-md px-2 py-0.5 ${isFilled ? fill : tint}`}
    >
      {icon ? <Icon as={icon} color={isFilled ? 'on-fill' : `${tone}-ink`} size={14} /> : null}
      <Text variant="caption" className={`shrink ${isFilled ? 'text-on-fill' : ink}`}>
        {label}
      </Text>
    </Box>
  );
});
