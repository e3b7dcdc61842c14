import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

import axios, { type AxiosAdapter } from 'axios';

/** Stands in for the phone's native networking, which jest-expo lacks, by sending requests through Node. */
export const nodeHttpAdapter: AxiosAdapter = async (config) => {
  const request = http.request(axios.getUri(config), {
    method: config.method,
    headers: config.headers.toJSON(true),
    agent: false,
  });
  request.end(config.data);
  const [response] = await once(request, 'response');
  return {
    config,
    data: await text(response),
    headers: response.headers,
    status: response.statusCode,
    statusText: response.statusMessage,
  };
};
