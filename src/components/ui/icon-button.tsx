import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { cacheClasses } from '@/lib/theme/cache-classes';
import type { ColorToken } from '@domain/common/palette';

import { BasePressable } from './base-pressable';
import { Icon } from './icon';

const iconButtonStyle = cacheClasses(
  tva({
    base: 'h-12 w-12 items-center justify-center rounded-full active:opacity-60 web:hover:bg-outline/20',
    variants: { isDisabled: { true: 'opacity-40' } },
  })
);

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'title',
  isDisabled = false,
  isLoading = false,
  className,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <BasePressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      className={iconButtonStyle({ isDisabled, class: className })}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        <Icon as={icon} color={color} size={24} />
      )}
    </BasePressable>
  );
}
