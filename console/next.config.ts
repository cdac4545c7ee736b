import { join } from 'node:path';
import type { NextConfig } from 'next';

process.env.NEXT_TELEMETRY_DISABLED = '1';

const config: NextConfig = {
  output: 'export',
  basePath: '/console',
  trailingSlash: true,
  transpilePackages: ['@partner/domain'],
  turbopack: { root: join(process.cwd(), '..') },
  // `npm test` checks types, so that a first start does not wait for it.
  typescript: { ignoreBuildErrors: true },
  experimental: { cpus: 2 },
};

export default config;
