import { createLazyComponent } from '../common/lazy-component';

// The phone's category dropdown imports lodash, which need not load at launch.
export const LazyEventsScreen = createLazyComponent(() =>
  import('./events-screen').then((module) => module.EventsScreen)
);
