import type { RequestHandler } from 'express';
import helmet from 'helmet';

const MAP_TILES = 'https://api.mapbox.com';

export function contentPolicy(scriptHashes: string[] = []): string {
  return [
    "default-src 'self'",
    ["script-src 'self'", ...scriptHashes.map((hash) => `'sha256-${hash}'`)].join(' '),
    // React Native's web build and Leaflet write their styles at run time.
    "style-src 'self' 'unsafe-inline'",
    `img-src 'self' data: blob: ${MAP_TILES}`,
    `connect-src 'self' data: blob: ${MAP_TILES}`,
    "font-src 'self' data:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join('; ');
}

const POLICY = contentPolicy();

export const securityHeaders: RequestHandler[] = [
  helmet({
    contentSecurityPolicy: false,
    // Mapbox checks a token against the origin. The path, which may hold a tracking token, is not sent.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    xDownloadOptions: false,
    xDnsPrefetchControl: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  }),
  (_request, response, next) => {
    response.setHeader('Content-Security-Policy', POLICY).setHeader('Cache-Control', 'no-store');
    next();
  },
];
