import { Platform } from 'react-native';

/** Lets a keyboard scroll a region that holds no control. Phones need no focus stop for that. */
export const KEYBOARD_SCROLL_PROPS: { tabIndex?: 0 } = Platform.OS === 'web' ? { tabIndex: 0 } : {};
