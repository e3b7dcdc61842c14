import type { RequestHandler } from 'express';
import helmet from 'helmet';

import { type Settings, usesHttps } from '../settings';

const GOOGLE_MAPS_SOURCES = {
  script: ['https://maps.googleapis.com', 'https://maps.gstatic.com'],
  data: ['https://*.googleapis.com', 'https://*.gstatic.com'],
  style: ['https://fonts.googleapis.com'],
  font: ['https://fonts.gstatic.com'],
};
const NO_SOURCES = { script: [], data: [], style: [], font: [] };

/** Security headers for HTML pages. JSON responses omit them to stay small. */
export function createPageHeaders(settings: Settings): RequestHandler {
  const maps = settings.isGoogleMapsEnabled ? GOOGLE_MAPS_SOURCES : NO_SOURCES;
  const sentry = settings.sentryOrigin ? [settings.sentryOrigin] : [];
  // Older Safari does not count a WebSocket to the same host as 'self'.
  const liveOrigin = settings.publicUrl.replace(/^http/, 'ws');
  const isHttps = usesHttps(settings);

  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...maps.script],
        // React Native for Web injects its style sheets.
        styleSrc: ["'self'", "'unsafe-inline'", ...maps.style],
        imgSrc: ["'self'", 'blob:', 'data:', ...maps.data],
        fontSrc: ["'self'", ...maps.font],
        connectSrc: ["'self'", 'blob:', 'data:', liveOrigin, ...maps.data, ...sentry],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Google checks the referring origin against the API key's restrictions.
    referrerPolicy: { policy: settings.isGoogleMapsEnabled ? 'strict-origin' : 'no-referrer' },
    xFrameOptions: { action: 'deny' },
    // Browsers ignore these three over plain HTTP, some with a console warning.
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
  });
}
