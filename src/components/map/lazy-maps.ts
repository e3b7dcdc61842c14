import { createLazyComponent } from '../common/lazy-component';

export const LazyPlacesMap = createLazyComponent(() => import('./map-chunk').then((module) => module.PlacesMap));

export const LazyEmbeddedMap = createLazyComponent(() => import('./map-chunk').then((module) => module.EmbeddedMap));
