import path from 'node:path';

import { z } from 'zod/v3';

const DATABASE_FILE_NAME = 'bellcote.sqlite';

const HTTP_URL_MESSAGE = 'Expected an http or https URL';
const httpUrlSchema = z
  .string()
  .trim()
  .url(HTTP_URL_MESSAGE)
  .regex(/^https?:\/\//i, HTTP_URL_MESSAGE);
const originSchema = httpUrlSchema.pipe(
  z.string().refine((url) => new URL(url).pathname === '/', 'Expected a URL with no path')
);

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z.string().default('dist/web'),
  PUBLIC_URL: originSchema.optional(),
  TRUST_PROXY: z.coerce
    .number({ message: 'Expected the number of proxies in front of the server' })
    .int()
    .safe()
    .min(0)
    .default(0),
  LIVE_CONNECTIONS_PER_ADDRESS: z.coerce.number().int().safe().min(1).default(5000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  GOOGLE_MAPS_API_KEY: z.string().optional(),
  SENTRY_DSN: httpUrlSchema.optional(),
});

export interface Settings {
  port: number;
  host: string;
  /** An absolute path, or `:memory:`. */
  databaseFile: string;
  webDirectory: string;
  /** An origin, with no trailing slash. */
  publicUrl: string;
  trustedProxyCount: number;
  maxLiveConnectionsPerAddress: number;
  logLevel: string;
  isGoogleMapsEnabled: boolean;
  sentryOrigin: string | null;
}

/** Validates environment variables. An empty value counts as unset. */
export function loadSettings(environment: Record<string, string | undefined>): Settings {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value))
  );
  if (!result.success) {
    const problems = result.error.issues.map((issue) => `${issue.path[0]}: ${issue.message}`);
    throw new Error(`Invalid settings:\n${problems.join('\n')}`);
  }

  const variables = result.data;
  return {
    port: variables.PORT,
    host: variables.HOST,
    databaseFile: path.resolve(variables.DATA_DIR, DATABASE_FILE_NAME),
    webDirectory: path.resolve(variables.WEB_DIR),
    publicUrl: new URL(variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`).origin,
    trustedProxyCount: variables.TRUST_PROXY,
    maxLiveConnectionsPerAddress: variables.LIVE_CONNECTIONS_PER_ADDRESS,
    logLevel: variables.LOG_LEVEL,
    isGoogleMapsEnabled: variables.GOOGLE_MAPS_API_KEY !== undefined,
    sentryOrigin: variables.SENTRY_DSN ? new URL(variables.SENTRY_DSN).origin : null,
  };
}

export function usesHttps(settings: Settings): boolean {
  return settings.publicUrl.startsWith('https:');
}
