import { type ReactElement, use } from 'react';

import { inputStyle } from '@/components/ui/text-field';
import { ColorSchemeContext } from '@/hooks/use-palette';

import type { DateTimeInputProps } from './date-time-input-props';

/** Without a maximum, Chromium accepts six digits for the year. */
const MAX_DATE = '2099-12-31';
const WIDTH_CLASSES = { date: 'w-[10.5rem]', time: 'w-[8.5rem]' };

export function DateTimeInput({ mode, label, value, onChange, isInvalid, ref }: DateTimeInputProps): ReactElement {
  return (
    <input
      ref={ref}
      type={mode}
      aria-label={label}
      aria-invalid={isInvalid}
      max={mode === 'date' ? MAX_DATE : undefined}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={inputStyle({ isInvalid, class: `max-w-full scroll-mb-12 ${WIDTH_CLASSES[mode]}` })}
      style={{ colorScheme: use(ColorSchemeContext) }}
    />
  );
}
