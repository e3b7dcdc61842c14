// A browser handles the keyboard and navigation gestures itself.
export { Fragment as DeviceProviders } from 'react';
