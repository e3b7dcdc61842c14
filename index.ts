import { getReleaseServerUrl } from '@/lib/build-settings';
import { startApp } from '@/start-app';
import { createLivePushService } from '@push/live-push-service';

startApp({ serverUrl: getReleaseServerUrl(), pushService: createLivePushService() });
