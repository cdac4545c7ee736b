import { once } from 'node:events';
import { dirname, join } from 'node:path';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { MINUTE, SECOND } from '@partner/domain/rules/time';
import compression from 'compression';
import { Router, type RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import product from '../../../package.json' with { type: 'json' };
import { createApp } from '../app.ts';
import { Refusal } from '../common/refusal.ts';
import { Scheduler } from '../common/scheduler.ts';
import type { Config } from '../config/config.ts';
import type { Environment } from '../config/environment.ts';
import type { Database } from '../database/database.ts';
import { securityHeaders } from './headers.ts';
import type { ServiceLog } from './log.ts';
import { createMetrics } from './metrics.ts';
import { pages } from './pages.ts';
import { Sockets } from './sockets.ts';

/** dist/, since this file is bundled into dist/backend. */
const BUILT = dirname(import.meta.dirname);
const STOP_GRACE_MS = 10 * SECOND;
/** Longer than a proxy keeps an idle connection, so that it never reuses one that is closing. */
const KEEP_ALIVE_MS = 130 * SECOND;
/** After a restart every phone in the district connects at once. */
const BACKLOG = 4096;
/** Their answers are tiny, and a district's pings may all come from one carrier's address. */
const UNMETERED = ['/api/pings', '/api/health'];

function limitAndCompress(limit: number): RequestHandler {
  const limiter = rateLimit({
    windowMs: MINUTE,
    limit,
    legacyHeaders: false,
    validate: false,
    handler: (_request, _response, next) => next(new Refusal('too_many_requests', { retryAfterMs: MINUTE })),
  });
  const both = Router().use(limiter, compression());
  return (request, response, next) =>
    UNMETERED.includes(request.url) ? next() : both(request, response, next);
}

function describeApi(app: NestExpressApplication): void {
  const outline = new DocumentBuilder()
    .setTitle('Delivery Partner Earnings')
    .setVersion(product.version)
    .addBearerAuth()
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('api/docs', app, () => SwaggerModule.createDocument(app, outline), {
    customSiteTitle: outline.info.title,
    customSwaggerUiPath: join(BUILT, 'docs'),
    swaggerOptions: { validatorUrl: null },
  });
}

/** The API with everything else that the one port serves. */
export async function createServer(parts: {
  config: Config;
  database: Database;
  environment: Environment;
  log: ServiceLog;
}) {
  const { config, database, environment, log } = parts;
  const metrics = createMetrics(environment.METRICS_TOKEN, () => sockets.server.engine.clientsCount);
  const front = [metrics.measure, ...securityHeaders, limitAndCompress(environment.REQUESTS_PER_MINUTE)];
  const app = await createApp({ config, database, logger: log, front });
  const sockets: Sockets = new Sockets(app, environment.DATABASE_URL, log);
  const http = app.getHttpServer();
  const sites = pages(BUILT);

  app.useWebSocketAdapter(sockets);
  app.set('trust proxy', environment.TRUSTED_PROXIES);
  app.getHttpAdapter().getInstance().get('/api/metrics', metrics.report);
  app.use(((request, response, next) =>
    request.url.startsWith('/api/') ? next() : sites(request, response, next)) satisfies RequestHandler);
  describeApi(app);
  await app.init();

  async function listen(host: string, port: number): Promise<void> {
    http.keepAliveTimeout = KEEP_ALIVE_MS;
    await once(http.listen({ host, port, backlog: BACKLOG }), 'listening');
  }

  /** Takes no new request, lets those under way finish, and drops sockets so that phones reconnect. */
  async function stop(): Promise<void> {
    const sweep = setInterval(() => http.closeIdleConnections(), 50);
    const limit = setTimeout(() => http.closeAllConnections(), STOP_GRACE_MS);
    await Promise.all([sockets.stop(), app.get(Scheduler).stop()]);
    clearInterval(sweep);
    clearTimeout(limit);
    await app.close();
  }

  return { app, listen, stop };
}
