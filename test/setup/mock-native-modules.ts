import 'react-native-gesture-handler/jestSetup';

// Each of these mocks is the one that the library ships.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

// MMKV switches to its own in-memory store under Jest, but still imports the native bridge.
jest.mock('react-native-nitro-modules', () => ({}));

// The web view ships no mock, and requires its native module on import.
jest.mock('react-native-webview/lib/NativeRNCWebViewModule', () => ({}));

// A phone has React Native's FormData, which holds a file by its URI. Jest would otherwise keep Node's.
globalThis.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

// On Android, the date picker requires these native modules on import, so no manager screen loads without them.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
