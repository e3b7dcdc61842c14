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

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: LucideIcon;
}

interface ChipProps<Value> extends ChipOption<Value> {
  isSelected: boolean;
  onSelect: (value: Value) => void;
}

function BaseChip<Value>({ value, label, count, icon, isSelected, onSelect }: ChipProps<Value>): ReactElement {
  const { t } = useTranslation();
  const text = useMemo(
    () => (count === undefined ? label : t('common.chipWithCount', { label, total: count })),
    [label, count, t]
  );
  const leadingIcon = isSelected ? Check : icon;
  const colorClasses = isSelected ? SELECTED_CLASSES : UNSELECTED_CLASSES;
  return (
    <Checkable
      role="radio"
      isChecked={isSelected}
      onPress={() => onSelect(value)}
      className={`min-h-12 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 py-1 ${colorClasses}`}
    >
      {leadingIcon ? <Icon as={leadingIcon} color={isSelected ? 'on-primary' : 'body'} size={18} /> : null}
      <Text variant="caption" className={`shrink ${isSelected ? 'text-on-primary' : 'text-body'}`}>
        {text}
      </Text>
    </Checkable>
  );
}

/** Memoised, because a new selection changes only two of a group's chips. `memo` drops the type parameter. */
export const Chip = memo(BaseChip) as typeof BaseChip;
