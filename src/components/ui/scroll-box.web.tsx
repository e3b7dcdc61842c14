import type { ReactElement } from 'react';

import { Box } from './box';
import type { ScrollBoxProps } from './scroll-box';

const HORIZONTAL_CLASSES = 'flex-row overflow-x-auto overflow-y-hidden [scrollbar-width:none]';
const VERTICAL_CLASSES = 'flex-1 overflow-y-auto overflow-x-hidden';

/** react-native-web's `ScrollView` handles every touch in JavaScript, and renders three components of its own. */
export function ScrollBox({ isHorizontal, contentClassName, children }: ScrollBoxProps): ReactElement {
  return (
    <Box className={`relative ${isHorizontal ? HORIZONTAL_CLASSES : VERTICAL_CLASSES}`}>
      <Box className={`${isHorizontal ? 'flex-row' : ''} ${contentClassName}`}>{children}</Box>
    </Box>
  );
}
