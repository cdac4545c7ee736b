import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock.ts';
import type { Db } from '../database/database.ts';
import { auditLog } from './staff.table.ts';

@Injectable()
export class Audit {
  constructor(private readonly clock: Clock) {}

  /** Call inside the action's transaction. The log outlives erasure, so `detail` holds no personal data. */
  async record(
    db: Db,
    { username }: { username: string },
    action: `${string}.${string}`,
    subjectId: string | null,
    detail: Record<string, unknown> = {},
  ): Promise<void> {
    await db.insert(auditLog).values({ username, action, subjectId, detail, createdAt: this.clock.now() });
  }
}
