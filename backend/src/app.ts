import 'reflect-metadata';
import { Module, type LoggerService } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { IoAdapter } from '@nestjs/platform-socket.io';
import type { RequestHandler } from 'express';
import { AppModule } from './app.module.ts';
import { Clock } from './common/clock.ts';
import { CommonModule } from './common/common.module.ts';
import { RefusalFilter } from './common/refusal.filter.ts';
import { validationPipe } from './common/validation.ts';
import type { Config } from './config/config.ts';
import type { Database } from './database/database.ts';
import { DemoModule } from './demo/demo.module.ts';
import { HealthController } from './health.controller.ts';
import { ExpressHost } from './server/express-host.ts';

@Module({ controllers: [HealthController] })
class RootModule {}

export async function createApp(parts: {
  config: Config;
  database: Database;
  clock?: Clock;
  logger?: LoggerService;
  /** Runs before a request's body is read. */
  front?: RequestHandler[];
}): Promise<NestExpressApplication> {
  const { config, database, clock = new Clock(), logger, front = [] } = parts;
  const imports = [
    CommonModule.with(config, database, clock),
    AppModule,
    ...(config.mode === 'demo' ? [DemoModule] : []),
  ];
  const app = await NestFactory.create<NestExpressApplication>(
    { module: RootModule, imports },
    new ExpressHost(),
    {
      logger: logger ?? ['error', 'warn'],
      bodyParser: false,
      abortOnError: false,
      forceCloseConnections: true,
    },
  );
  app.set('etag', false);
  app.setGlobalPrefix('api');
  for (const handler of front) app.use(handler);
  app.useBodyParser('json', { limit: '200kb' });
  app.useGlobalPipes(validationPipe);
  app.useGlobalFilters(new RefusalFilter());
  app.useWebSocketAdapter(new IoAdapter(app));
  return app;
}
