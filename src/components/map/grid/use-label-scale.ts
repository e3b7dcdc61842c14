import { useTextScale } from '@/hooks/use-text-scale';

/** Beyond this few labels would fit. The list and the place card scale fully. */
const MAX_LABEL_SCALE = 1.5;

/** The text size setting, which SVG text does not follow by itself. */
export function useLabelScale(): number {
  return Math.min(useTextScale(), MAX_LABEL_SCALE);
}
