import { Global, Module, type DynamicModule } from '@nestjs/common';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { Clock } from './clock.ts';
import { DomainEvents } from './domain-events.ts';
import { Idempotency } from './idempotency.ts';
import { Keys } from './keys.ts';
import { Limits } from './limits.ts';
import { Scheduler } from './scheduler.ts';

@Global()
@Module({})
export class CommonModule {
  static with(config: Config, database: Database, clock: Clock): DynamicModule {
    const providers = [
      { provide: Config, useValue: config },
      { provide: Database, useValue: database },
      { provide: Clock, useValue: clock },
      DomainEvents,
      Idempotency,
      Keys,
      Limits,
      Scheduler,
    ];
    return { module: CommonModule, providers, exports: providers };
  }
}
