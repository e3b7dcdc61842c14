import { createLazyComponent } from '../../common/lazy-component';

export const GoogleMap = createLazyComponent(() =>
  import('./browser-google-map').then((module) => module.BrowserGoogleMap)
);
