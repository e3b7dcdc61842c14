// react-native-svg wraps each of these elements in a class component, which a redraw of the map pays for many times.
export const G = 'g';
export const Path = 'path';
export const Svg = 'svg';
export const SvgText = 'text';
