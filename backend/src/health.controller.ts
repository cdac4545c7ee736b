import { Controller, Get } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Public } from './common/access.ts';
import { Database } from './database/database.ts';

@Controller()
@Public()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get('health')
  alive() {
    return { status: 'ok' };
  }

  /** 503 while the database does not answer. */
  @Get('ready')
  async ready() {
    await this.database.db.execute(sql`select 1`);
    return { status: 'ready' };
  }
}
