import type { LocalDateTime } from '@domain/events/local-date-time';

export interface DateTimeInputProps {
  mode: keyof LocalDateTime;
  label: string;
  /** The `mode` part of a `LocalDateTime`. */
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
  /** Receives the element that a failed validation focuses. */
  ref?: (element: unknown) => void;
}
