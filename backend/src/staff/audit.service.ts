import { Injectable } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import type { AuditEntry, AuditQuery } from '@partner/domain/contract/staff';
import { and, eq, ilike, or } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { containing, Pager } from '../common/paging.ts';
import type { Db } from '../database/database.ts';
import { auditLog } from './staff.table.ts';

/** The console shows `order.show_code` as "Order: show code", and either spelling finds it. */
const matching = (search: string) =>
  or(
    ilike(auditLog.username, containing(search)),
    ilike(auditLog.action, containing(search.replace(/: */, '.').replace(/ +/g, '_'))),
  );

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

  async list(db: Db, query: AuditQuery): Promise<Page<AuditEntry>> {
    const pager = new Pager(query, auditLog.createdAt, auditLog.id);
    const rows = await db
      .select()
      .from(auditLog)
      .where(
        and(
          pager.where,
          query.subjectId ? eq(auditLog.subjectId, query.subjectId) : undefined,
          query.search ? matching(query.search) : undefined,
        ),
      )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(
      rows,
      (row) => [row.createdAt, row.id],
      (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    );
  }
}
