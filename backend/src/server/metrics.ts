import { createHash, timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { Refusal } from '../common/refusal.ts';

const digest = (text: string) => createHash('sha256').update(text).digest();

export function createMetrics(token: string | undefined, countSockets: () => number) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [registry],
  });
  const sockets = new Gauge({
    name: 'socket_connections',
    help: 'Phones and consoles connected to this process',
    registers: [registry],
  });

  const measure: RequestHandler = (request, response, next) => {
    const stop = durations.startTimer();
    response.on('finish', () => {
      // The pattern and never the address, which may hold a tracking token.
      const route = (request.route as { path: string } | undefined)?.path ?? 'other';
      stop({ method: request.method, route, status: response.statusCode });
    });
    next();
  };

  const report: RequestHandler = async (request, response) => {
    const given = digest(request.headers.authorization ?? '');
    if (!token || !timingSafeEqual(given, digest(`Bearer ${token}`))) throw new Refusal('unauthorized');
    sockets.set(countSockets());
    response.type(registry.contentType).send(await registry.metrics());
  };

  return { measure, report };
}
