import type { Tone } from '@domain/common/palette';

// Written out in full because Tailwind generates only the class names that it finds in source.
export const TONE_CLASSES: Record<Tone, { fill: string; tint: string; ink: string }> = {
  neutral: { fill: 'bg-neutral', tint: 'bg-neutral-tint', ink: 'text-neutral-ink' },
  urgent: { fill: 'bg-urgent', tint: 'bg-urgent-tint', ink: 'text-urgent-ink' },
  warning: { fill: 'bg-warning', tint: 'bg-warning-tint', ink: 'text-warning-ink' },
  info: { fill: 'bg-info', tint: 'bg-info-tint', ink: 'text-info-ink' },
  good: { fill: 'bg-good', tint: 'bg-good-tint', ink: 'text-good-ink' },
  violet: { fill: 'bg-violet', tint: 'bg-violet-tint', ink: 'text-violet-ink' },
};
