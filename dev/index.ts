// Must load first for Fast Refresh on the web.
import '@expo/metro-runtime';

import { startApp } from '@/start-app';

import { getDevServerUrl } from './client/server-url';

startApp({ serverUrl: getDevServerUrl() });
