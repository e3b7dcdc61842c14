import { getReleaseServerUrl } from '@/lib/build-settings';
import { startApp } from '@/start-app';

startApp({ serverUrl: getReleaseServerUrl() });
