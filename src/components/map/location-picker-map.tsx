import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { EmbeddedMapProps } from './embedded-map';
import { LazyEmbeddedMap } from './lazy-maps';

/** A map for a scrolling form. A press sets `value`. */
export function LocationPickerMap(props: EmbeddedMapProps): ReactElement {
  return (
    <View className="h-96 overflow-hidden rounded-lg border border-outline bg-map-land">
      <LazyEmbeddedMap {...props} />
    </View>
  );
}
