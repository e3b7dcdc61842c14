import { AppState, type AppStateStatus } from 'react-native';

import { createEmitter } from '@push/emitter';

/** Starts each test in the foreground with no listeners. Returns the function that changes the app's state. */
export function setUpAppState() {
  let changes = createEmitter<AppStateStatus>();

  beforeEach(() => {
    changes = createEmitter();
    AppState.currentState = 'active';
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((_type, listener) => ({ remove: changes.subscribe(listener) }));
  });

  return function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState;
    changes.emit(appState);
  };
}
