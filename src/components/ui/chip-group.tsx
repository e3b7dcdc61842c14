import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useIsWideScreen } from '@/hooks/use-is-wide-screen';

import { Checkable } from './checkable';
import { Icon } from './icon';
import { Check } from './item-icons';
import { Text } from './text';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: LucideIcon;
}

export interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `scroll` is for filters and runs to the screen's edges; `wrap` is for forms. */
  layout?: 'scroll' | 'wrap';
}

/** A single choice among chips. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: ChipGroupProps<Value>): ReactElement {
  const { t } = useTranslation();
  const isWideScreen = useIsWideScreen();

  const chips = options.map((option) => {
    const isSelected = option.value === value;
    const icon = isSelected ? Check : option.icon;
    return (
      <Checkable
        key={option.value}
        role="radio"
        isChecked={isSelected}
        onPress={() => onChange(option.value)}
        // A change of opacity would make a browser rebuild its layers before it shows the filter's results.
        className={`min-h-12 max-w-full flex-row items-center gap-1.5 rounded-full border px-4 py-1 ${
          isSelected
            ? 'border-primary bg-primary active:bg-primary-hover'
            : 'border-divider bg-card active:bg-divider web:hover:border-outline'
        }`}
      >
        {icon ? <Icon as={icon} color={isSelected ? 'on-primary' : 'body'} size={18} /> : null}
        <Text variant="caption" className={`shrink ${isSelected ? 'text-on-primary' : 'text-body'}`}>
          {option.count === undefined
            ? option.label
            : t('common.chipWithCount', { label: option.label, total: option.count })}
        </Text>
      </Checkable>
    );
  });

  // A mouse cannot easily scroll sideways.
  if (layout === 'wrap' || isWideScreen) {
    return (
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {chips}
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4 web:[contain:content]">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {chips}
      </ScrollView>
    </View>
  );
}
