import { useWindowDimensions } from 'react-native';

/** The user's text size setting, where 1 is the default size. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
