import type { LucideIconData, LucideIconNode } from '@lucide/icons';
import { createElement, type FunctionComponent, type ReactElement } from 'react';

interface DomIconProps {
  color: string;
  size: number;
  strokeWidth?: number;
}

/** Joins the paths into one element. `M0 0` draws nothing, and is the origin for a path that starts with `m`. */
function createShapes(nodes: LucideIconNode[]): ReactElement[] {
  const paths = nodes.filter(([tagName]) => tagName === 'path');
  const otherShapes = nodes.filter(([tagName]) => tagName !== 'path');
  return [
    <path key="path" d={paths.map(([, { d }]) => `M0 0${d}`).join('')} />,
    ...otherShapes.map(([tagName, attributes]) => createElement(tagName, attributes)),
  ];
}

/** Lucide's React components rebuild their shapes on each render, and set attributes that `dom-icon` styles once. */
export function createDomIcon({ node }: LucideIconData): FunctionComponent<DomIconProps> {
  const shapes = createShapes(node);
  return function DomIcon({ color, size, strokeWidth = 2 }: DomIconProps): ReactElement {
    return (
      <svg
        aria-hidden
        className="dom-icon"
        viewBox="0 0 24 24"
        width={size}
        height={size}
        stroke={color}
        strokeWidth={strokeWidth}
      >
        {shapes}
      </svg>
    );
  };
}
