import { Platform, useWindowDimensions } from 'react-native';

const DEFAULT_FONT_SIZE = 16;
/** Beyond this few labels would fit. The list and the place card scale fully. */
const MAX_LABEL_SCALE = 1.5;

/** The text size setting, which SVG text does not follow by itself. */
export function useLabelScale(): number {
  const { fontScale } = useWindowDimensions();
  const textScale =
    Platform.OS === 'web'
      ? parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE
      : fontScale;
  return Math.min(textScale, MAX_LABEL_SCALE);
}
