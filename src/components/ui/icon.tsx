import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';

import { usePalette } from '@/hooks/use-palette';
import type { ColorToken } from '@domain/common/palette';

interface IconProps {
  /** Import it from `item-icons` or `lucide-react-native/icons/<name>`: the package index bundles every icon. */
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
  strokeWidth?: number;
}

/** Decorative: the text or control around it carries the meaning. */
export const Icon = memo(function Icon({ as: Glyph, color = 'meta', size = 20, strokeWidth }: IconProps): ReactElement {
  const palette = usePalette();
  return <Glyph aria-hidden color={palette[color]} size={size} strokeWidth={strokeWidth} />;
});
