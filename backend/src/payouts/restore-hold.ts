import { DAY } from '@partner/domain/rules/time';
import { gt } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { isUnfinished } from './payout-view.ts';
import { payouts, restores } from './payouts.table.ts';

/** Long enough to cover the next settlement, which would pay again any balance that the backup brought back. */
const HOLD_MS = 7 * DAY;

/** A backup knows nothing of what the bank paid after it was taken. Gives how many payouts are held. */
export async function holdPayoutsAfterRestore(db: Db, restoredAt: Date): Promise<number> {
  await db.insert(restores).values({ restoredAt }).onConflictDoNothing();
  return (await db.update(payouts).set({ held: true }).where(isUnfinished).returning({ id: payouts.id }))
    .length;
}

export async function restoredLately(db: Db, now: Date): Promise<boolean> {
  return (await db.$count(restores, gt(restores.restoredAt, new Date(now.getTime() - HOLD_MS)))) > 0;
}
