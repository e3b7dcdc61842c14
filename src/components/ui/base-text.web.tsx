import type { CSSProperties, ReactElement } from 'react';

import type { BaseTextProps } from './base-text';

function getTruncationClasses(numberOfLines: number | undefined): string {
  if (!numberOfLines) return '';
  return numberOfLines === 1 ? 'max-w-full truncate' : 'max-w-full line-clamp-2';
}

/** A bare `lineHeight` is in points on a phone, but is a multiple of the font size in CSS. */
function toCssStyle({ style, numberOfLines }: BaseTextProps): CSSProperties | undefined {
  if (!style && !numberOfLines) return undefined;
  return { ...style, lineHeight: style?.lineHeight && `${style.lineHeight}px`, WebkitLineClamp: numberOfLines };
}

/** A plain element, for the same reason as `Box`. */
export function BaseText(props: BaseTextProps): ReactElement {
  const { role, 'aria-level': level, numberOfLines, className = '', children } = props;
  const Element = level ? (`h${level}` as const) : 'div';
  return (
    <Element
      dir="auto"
      role={role}
      aria-level={level}
      className={`dom-text ${getTruncationClasses(numberOfLines)} ${className}`}
      style={toCssStyle(props)}
    >
      {children}
    </Element>
  );
}
