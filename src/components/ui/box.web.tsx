import type { ReactElement } from 'react';

import type { BoxProps } from './box';

/** react-native-web's `View` runs a dozen hooks and creates a stacking context, which slows rendering and painting. */
export function Box({ className = '', ...props }: BoxProps): ReactElement {
  return <div className={`dom-box ${className}`} {...props} />;
}
