import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkable } from './checkable';
import { Icon } from './icon';
import { Check } from './item-icons';
import { Text } from './text';

// A pressed chip changes colour: a change of opacity would make a browser rebuild its layers before showing results.
const SELECTED_CLASSES = 'border-primary bg-primary active:bg-primary-hover';
const UNSELECTED_CLASSES = 'border-divider bg-card active:bg-divider web:hover:border-outline';

export interface ChipContent {
  label: string;
  count?: number;
  icon?: LucideIcon;
}

interface ChipLabelProps extends ChipContent {
  isSelected: boolean;
}

/** Memoised, because a new selection changes only two of a group's chips. */
const ChipLabel = memo(function ChipLabel({ label, count, icon, isSelected }: ChipLabelProps): ReactElement {
  const { t } = useTranslation();
  const text = useMemo(
    () => (count === undefined ? label : t('common.chipWithCount', { label, total: count })),
    [label, count, t]
  );
  const leadingIcon = isSelected ? Check : icon;
  return (
    <>
      {leadingIcon ? <Icon as={leadingIcon} color={isSelected ? 'on-primary' : 'body'} size={18} /> : null}
      <Text variant="caption" className={`shrink ${isSelected ? 'text-on-primary' : 'text-body'}`}>
        {text}
      </Text>
    </>
  );
});

export function Chip({ onPress, ...labelProps }: ChipLabelProps & { onPress: () => void }): ReactElement {
  const colorClasses = labelProps.isSelected ? SELECTED_CLASSES : UNSELECTED_CLASSES;
  return (
    <Checkable
      role="radio"
      isChecked={labelProps.isSelected}
      onPress={onPress}
      className={`min-h-12 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 py-1 ${colorClasses}`}
    >
      <ChipLabel {...labelProps} />
    </Checkable>
  );
}
