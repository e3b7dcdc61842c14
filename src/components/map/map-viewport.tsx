import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { Size } from '@domain/map/bounds';

/** Fills its parent, and renders `children` once its size is known. */
export function MapViewport({ children }: { children: (viewport: Size) => ReactElement }): ReactElement {
  const [viewport, setViewport] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen beneath another measures zero in a browser.
    if (layout.width > 0 && layout.height > 0) setViewport({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="map-viewport" className="flex-1 overflow-hidden bg-map-land" onLayout={handleLayout}>
      {viewport ? children(viewport) : null}
    </View>
  );
}
