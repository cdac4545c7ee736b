import { Injectable } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import type { AuditEntry, AuditQuery } from '@partner/domain/contract/staff';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { containing, Pager } from '../common/paging.ts';
import type { Db } from '../database/database.ts';
import { auditLog } from './staff.table.ts';

/** Every pair of username and action in the log, found with one index probe a pair. */
const PAIRS = sql`
  with recursive pair as (
    (select username, action from audit_log order by username, action limit 1)
    union all
    select later.* from pair, lateral (
      select username, action from audit_log where (username, action) > (pair.username, pair.action)
      order by username, action limit 1) later)
  select * from pair`;

/** Searches the few pairs and takes a page of each that matches, so that a long log is never scanned. */
function matching(search: string, where: SQL | undefined, pager: Pager): SQL {
  // The console shows `order.show_code` as "Order: show code", and either spelling finds it.
  const action = search.replace(/: */, '.').replace(/ +/g, '_');
  return sql`${auditLog.id} = any(array(
    select page.id from (${PAIRS}) pair, lateral (
      select id from ${auditLog} where ${and(sql`username = pair.username and action = pair.action`, where)}
      order by ${sql.join(pager.orderBy, sql`, `)} limit ${pager.limit}) page
    where pair.username ilike ${containing(search)} or pair.action ilike ${containing(action)}))`;
}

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
    const where = and(pager.where, query.subjectId ? eq(auditLog.subjectId, query.subjectId) : undefined);
    const rows = await db
      .select()
      .from(auditLog)
      .where(query.search ? matching(query.search, where, pager) : where)
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(
      rows,
      (row) => [row.createdAt, row.id],
      (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
    );
  }
}
