import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { TONE_CLASSES } from '@/lib/theme/tones';
import type { Tone } from '@domain/common/palette';

import { Box } from './box';
import { useIsCompactLayout } from './compact-layout';
import { Icon } from './icon';

const SIZES = {
  small: { shapeClasses: 'h-10 w-10 rounded-lg', iconSize: 20, strokeWidth: 2 },
  medium: { shapeClasses: 'h-12 w-12 rounded-xl', iconSize: 24, strokeWidth: 2 },
  large: { shapeClasses: 'h-20 w-20 rounded-3xl', iconSize: 40, strokeWidth: 1.5 },
};

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: keyof typeof SIZES;
  className?: string;
}

/** Only the large tile sits above its text, so only it remains in the compact layout. */
export function IconTile({
  icon,
  tone = 'neutral',
  size = 'medium',
  className = '',
}: IconTileProps): ReactElement | null {
  const { shapeClasses, iconSize, strokeWidth } = SIZES[size];
  if (useIsCompactLayout() && size !== 'large') return null;
  return (
    <Box className={`items-center justify-center ${shapeClasses} ${TONE_CLASSES[tone].tint} ${className}`}>
      <Icon as={icon} color={`${tone}-ink`} size={iconSize} strokeWidth={strokeWidth} />
    </Box>
  );
}
