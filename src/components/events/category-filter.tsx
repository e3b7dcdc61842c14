import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { useIsScreenReaderEnabled } from '@/hooks/use-is-screen-reader-enabled';
import { usePalette } from '@/hooks/use-palette';

import { ChipGroup } from '../ui/chip-group';
import { Icon } from '../ui/icon';
import { ROW_CLASSES } from '../ui/list-row';
import { Text } from '../ui/text';
import type { CategoryChoice, CategoryFilterProps } from './category-filter-props';

interface DropdownItem {
  value: CategoryChoice;
  label: string;
}

function renderItem(item: DropdownItem, isSelected?: boolean): ReactElement {
  return (
    <View className={ROW_CLASSES}>
      <Text variant={isSelected ? 'label' : 'body'} className="flex-1">
        {item.label}
      </Text>
      {isSelected ? <Icon as={Check} color="title" /> : null}
    </View>
  );
}

export function CategoryFilter(props: CategoryFilterProps): ReactElement {
  const { label, options, value, onChange } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const items = useMemo(
    () =>
      options.map((option) => ({
        value: option.value,
        label: t('common.chipWithCount', { label: option.label, total: option.count }),
      })),
    [options, t]
  );

  // The dropdown wraps its open list in one accessible element, which hides the options from VoiceOver.
  if (useIsScreenReaderEnabled()) return <ChipGroup {...props} />;

  const boxStyle = { backgroundColor: palette.card, borderColor: palette.outline, borderRadius: 8, borderWidth: 1 };
  return (
    <Dropdown
      accessibilityLabel={label}
      data={items}
      labelField="label"
      valueField="value"
      value={value}
      onChange={(item: DropdownItem) => onChange(item.value)}
      placeholder={label}
      autoScroll={false}
      activeColor={palette['neutral-tint']}
      style={boxStyle}
      containerStyle={{ ...boxStyle, overflow: 'hidden' }}
      selectedTextStyle={{ color: palette.title, fontFamily: 'Inter-SemiBold' }}
      renderItem={renderItem}
      // The padding is on the icons because the library's outer box does not respond to taps.
      renderLeftIcon={() => (
        <View className="p-3.5">
          <Icon as={ListFilter} />
        </View>
      )}
      renderRightIcon={() => (
        <View className="p-3.5">
          <Icon as={ChevronDown} />
        </View>
      )}
    />
  );
}
