import axios, { type AxiosRequestConfig } from 'axios';

import { getAppServices } from '@/services/app-services';
import { errorResponseSchema } from '@domain/common/api-error';
import { SECOND_MS } from '@domain/common/durations';
import type { Schema } from '@domain/common/schema';

import { ApiError, ConnectionError } from './api-error';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type RequestConfig = AxiosRequestConfig & { url: string };

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

/** Resolves with the body parsed by `schema`. Rejects with `ApiError` or `ConnectionError`. */
export async function sendRequest<Result>(schema: Schema<Result>, config: RequestConfig): Promise<Result> {
  const response = await httpClient
    .request<unknown>({ baseURL: getAppServices().serverUrl, ...config })
    .catch((error: unknown) => {
      throw new ConnectionError(config.url, error);
    });

  if (response.status >= 300) {
    const errorResponse = errorResponseSchema.safeParse(response.data);
    if (errorResponse.success) throw new ApiError(response.status, errorResponse.data.error);
    throw new ConnectionError(config.url, errorResponse.error);
  }

  const body = schema.safeParse(response.data);
  if (!body.success) throw new ConnectionError(config.url, body.error);
  return body.data;
}
