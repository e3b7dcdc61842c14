import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { cacheClasses } from '@/lib/theme/cache-classes';
import type { ColorToken } from '@domain/common/palette';

import { BasePressable } from './base-pressable';
import { Decoration } from './compact-layout';
import { Icon } from './icon';
import { Text } from './text';

const buttonStyle = cacheClasses(
  tva({
    base: 'max-w-full flex-row items-center justify-center gap-2 rounded-lg active:opacity-70',
    variants: {
      variant: {
        primary: 'bg-primary web:hover:bg-primary-hover',
        secondary: 'border border-outline bg-card web:hover:bg-hover',
        tinted: 'bg-neutral-tint web:hover:bg-divider',
        ghost: 'web:hover:bg-neutral-tint',
        danger: 'bg-urgent web:hover:bg-urgent-deep',
        dangerGhost: 'web:hover:bg-urgent-tint',
      },
      size: { medium: 'min-h-12 px-4 py-2', large: 'min-h-14 px-5 py-3' },
      isDisabled: { true: 'opacity-50' },
    },
  })
);

const CONTENT_COLORS = {
  primary: 'on-primary',
  secondary: 'title',
  tinted: 'neutral-ink',
  ghost: 'neutral-ink',
  danger: 'on-fill',
  dangerGhost: 'urgent-ink',
} satisfies Record<string, ColorToken>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Read instead of `label`, where several buttons share one. It must contain `label`. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof CONTENT_COLORS;
  size?: 'medium' | 'large';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses, but keeps keyboard focus. */
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps): ReactElement {
  const colorToken = CONTENT_COLORS[variant];
  const color = usePalette()[colorToken];
  return (
    <BasePressable
      role="button"
      // Without a label, Android names the button "busy" and keeps that name after loading ends.
      aria-label={accessibilityLabel ?? (Platform.OS === 'android' ? label : undefined)}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      className={buttonStyle({ variant, size, isDisabled, class: className })}
    >
      {isLoading ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !isLoading ? (
        <Decoration>
          <Icon as={icon} color={colorToken} />
        </Decoration>
      ) : null}
      <Text variant={size === 'large' ? 'cardTitle' : 'label'} className="shrink text-center" style={{ color }}>
        {label}
      </Text>
    </BasePressable>
  );
}
