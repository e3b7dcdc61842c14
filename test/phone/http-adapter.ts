import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { arrayBuffer, text } from 'node:stream/consumers';

import axios, { type AxiosAdapter } from 'axios';

const MULTIPART_BOUNDARY = 'phone-test-boundary';

/** Encodes React Native's `FormData`, reading each file part from its `file://` URI. */
function encodeMultipart(formData): Buffer {
  const chunks = formData
    .getParts()
    .flatMap(({ headers, string, uri }) => [
      `--${MULTIPART_BOUNDARY}\r\nContent-Disposition: ${headers['content-disposition']}\r\n\r\n`,
      uri ? readFileSync(uri.replace('file://', '')) : string,
      '\r\n',
    ]);
  return Buffer.concat([...chunks, `--${MULTIPART_BOUNDARY}--`].map((chunk) => Buffer.from(chunk)));
}

/** Stands in for the phone's native networking, which jest-expo lacks, by sending requests through Node. */
export const nodeHttpAdapter: AxiosAdapter = async (config) => {
  const request = http.request(axios.getUri(config), {
    method: config.method,
    headers: config.headers.toJSON(true),
    agent: false,
  });
  const isMultipart = config.data instanceof FormData;
  if (isMultipart) request.setHeader('Content-Type', `multipart/form-data; boundary=${MULTIPART_BOUNDARY}`);
  request.end(isMultipart ? encodeMultipart(config.data) : config.data);
  const [response] = await once(request, 'response');
  return {
    config,
    data: await (config.responseType === 'arraybuffer' ? arrayBuffer(response) : text(response)),
    headers: response.headers,
    status: response.statusCode,
    statusText: response.statusMessage,
  };
};
