import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, use } from 'react';
import { Platform, Pressable } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ColorSchemeContext, usePalette } from '@/hooks/use-palette';
import { formatDate, formatTime } from '@domain/common/date-format';
import { decodeFromUtc, encodeAsUtc, type LocalDateTime } from '@domain/events/local-date-time';

import { FocusTarget } from '../form/focus-target';
import type { DateTimeInputProps } from './date-time-input-props';

/** Supplies the part of a `Date` that the picker does not show. */
const REFERENCE_DATE_TIME: LocalDateTime = { date: '2000-01-15', time: '12:00' };
const MODES = { date: { icon: Calendar, formatValue: formatDate }, time: { icon: Clock, formatValue: formatTime } };

/** The system's picker: a compact control on iOS, and a dialog on Android. */
export function DateTimeInput({ mode, label, value, onChange, isInvalid, ref }: DateTimeInputProps): ReactElement {
  const colorScheme = use(ColorSchemeContext);
  const palette = usePalette();
  const pickerProps = {
    mode,
    value: encodeAsUtc({ ...REFERENCE_DATE_TIME, [mode]: value }),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, pickedDate: Date) => onChange(decodeFromUtc(pickedDate)[mode]),
  };

  if (Platform.OS === 'ios') {
    return (
      <FocusTarget ref={ref}>
        <DateTimePicker
          {...pickerProps}
          display="compact"
          accessibilityLabel={label}
          themeVariant={colorScheme}
          accentColor={palette['info-ink']}
        />
      </FocusTarget>
    );
  }

  const { icon, formatValue } = MODES[mode];
  const valueText = formatValue(pickerProps.value.getTime(), 'UTC');
  return (
    <FocusTarget ref={ref} className="max-w-full">
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
        className={`min-h-12 max-w-full flex-row items-center gap-2 rounded-lg border bg-card px-3 active:opacity-70 ${
          isInvalid ? 'border-urgent-ink' : 'border-outline'
        }`}
      >
        <Icon as={icon} />
        <Text className="shrink text-title">{valueText}</Text>
      </Pressable>
    </FocusTarget>
  );
}
