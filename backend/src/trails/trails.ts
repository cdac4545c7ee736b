import type { Position, TrailPing } from '@partner/domain/contract/desk';
import type { Page, PageQuery } from '@partner/domain/contract/fields';
import type { Fix } from '@partner/domain/rules/travelled';
import { and, between, eq } from 'drizzle-orm';
import { Pager } from '../common/paging.ts';
import type { Db } from '../database/database.ts';
import { pings, positions, type PositionRow } from './trails.table.ts';

export function positionView(row: PositionRow | null | undefined): Position | null {
  if (!row?.fixAt || row.lat === null || row.lng === null) return null;
  return { lat: row.lat, lng: row.lng, recordedAt: row.fixAt.toISOString() };
}

export async function recordContact(db: Db, partnerId: string, contactAt: Date): Promise<void> {
  await db
    .insert(positions)
    .values({ partnerId, contactAt })
    .onConflictDoUpdate({ target: positions.partnerId, set: { contactAt } });
}

export async function fixesOf(
  db: Db,
  ride: { orderId: string; partnerId: string },
  from: Date,
  to: Date,
): Promise<Fix[]> {
  const rows = await db
    .select({ lat: pings.lat, lng: pings.lng, accuracyM: pings.accuracyM, at: pings.recordedAt })
    .from(pings)
    .where(
      and(
        eq(pings.orderId, ride.orderId),
        eq(pings.partnerId, ride.partnerId),
        between(pings.recordedAt, from, to),
      ),
    )
    .orderBy(pings.recordedAt);
  return rows.map((row) => ({ ...row, at: row.at.getTime() }));
}

export async function trailOf(db: Db, orderId: string, query: PageQuery): Promise<Page<TrailPing>> {
  const pager = new Pager(query, pings.recordedAt, pings.id, { oldestFirst: true, size: 1000 });
  const rows = await db
    .select()
    .from(pings)
    .where(and(eq(pings.orderId, orderId), pager.where))
    .orderBy(...pager.orderBy)
    .limit(pager.limit);
  return pager.page(
    rows,
    (row) => [row.recordedAt, row.id],
    (row) => ({ ...row, recordedAt: row.recordedAt.toISOString() }),
  );
}
