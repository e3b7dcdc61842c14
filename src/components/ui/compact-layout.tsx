import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/hooks/use-text-scale';

/** Below this window width, divided by the text scale, words beside an icon would break. */
const MIN_REGULAR_WIDTH = 260;

const CompactLayoutContext = createContext(false);

export function CompactLayoutProvider({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useWindowDimensions().width / useTextScale() < MIN_REGULAR_WIDTH;
  return <CompactLayoutContext value={isCompact}>{children}</CompactLayoutContext>;
}

/** True when large text on a narrow screen needs the full width. */
export function useIsCompactLayout(): boolean {
  return use(CompactLayoutContext);
}

/** An icon or picture beside text, which the compact layout omits. */
export function Decoration({ children }: { children: ReactNode }): ReactNode {
  return useIsCompactLayout() ? null : children;
}
