import type { ReactElement } from 'react';

import type { BoxProps } from './box';

/** react-native-web's `View` runs a dozen hooks and creates a stacking context, which slows rendering and painting. */
export function Box({ 'aria-hidden': isHidden, className = '', style, children }: BoxProps): ReactElement {
  return (
    <div aria-hidden={isHidden} className={`dom-box ${className}`} style={style}>
      {children}
    </div>
  );
}
