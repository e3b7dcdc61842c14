import { useWindowDimensions } from 'react-native';

const WIDE_SCREEN_MIN_WIDTH = 960;

export function useIsWideScreen(): boolean {
  return useWindowDimensions().width >= WIDE_SCREEN_MIN_WIDTH;
}
