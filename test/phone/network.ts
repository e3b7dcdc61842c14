import { httpClient } from '@/api/common/client';

import { nodeHttpAdapter } from './http-adapter';

export function connectNetwork() {
  httpClient.defaults.adapter = nodeHttpAdapter;
}

export function disconnectNetwork() {
  httpClient.defaults.adapter = () => Promise.reject(new Error('Network Error'));
}
