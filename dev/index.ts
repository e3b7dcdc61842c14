// Must load first for Fast Refresh on the web.
import '@expo/metro-runtime';

import { startApp } from '@/start-app';

import { createPollingPushService } from './client/polling-push-service';
import { getDevServerUrl } from './client/server-url';

startApp({ serverUrl: getDevServerUrl(), pushService: createPollingPushService() });
