import type { ReactElement } from 'react';

import { Text, type TextProps } from '../ui/text';

/** Text within a map symbol, whose size does not follow the text size setting. */
export function FixedText({ fontSize, ...props }: TextProps & { fontSize: number }): ReactElement {
  return <Text allowFontScaling={false} style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }} {...props} />;
}
