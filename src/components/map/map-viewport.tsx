import { memo, type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Size } from '@domain/map/bounds';

import { Box } from '../ui/box';

/** Beside the map and memoised, so that it does not render again with the map. */
const SizeObserver = memo(function SizeObserver({ onResize }: { onResize: (size: Size) => void }): ReactElement {
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another measures zero in a browser.
    if (layout.width > 0 && layout.height > 0) onResize({ width: layout.width, height: layout.height });
  }

  return <View testID="map-viewport" className="absolute inset-0" onLayout={handleLayout} />;
});

/** Fills its parent, and renders `children` once its size is known. */
export function MapViewport({ children }: { children: (viewport: Size) => ReactElement }): ReactElement {
  const [viewport, setViewport] = useState<Size>();
  return (
    <Box className="relative flex-1 overflow-hidden bg-map-land">
      <SizeObserver onResize={setViewport} />
      {viewport ? children(viewport) : null}
    </Box>
  );
}
