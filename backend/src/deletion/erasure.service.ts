import { Injectable } from '@nestjs/common';
import { DAY, HOUR } from '@partner/domain/rules/time';
import { and, eq, inArray, isNotNull, isNull, lte, sql } from 'drizzle-orm';
import { passkeys } from '../accounts/accounts.table.ts';
import { sessions } from '../auth/sessions.table.ts';
import { Clock } from '../common/clock.ts';
import { prune } from '../common/prune.ts';
import { Scheduler } from '../common/scheduler.ts';
import { Database, type Db } from '../database/database.ts';
import { offers } from '../dispatch/offers.table.ts';
import { images } from '../images/images.table.ts';
import { assignments, orderEvents, orderFlags, orders } from '../orders/orders.table.ts';
import { Partners } from '../partners/partners.service.ts';
import { partners } from '../partners/partners.table.ts';
import { MoneyClosing } from '../payouts/money-closing.service.ts';
import { readSettings } from '../settings/settings.service.ts';
import { auditLog } from '../staff/staff.table.ts';
import { supportMessages, supportThreads } from '../support/support.table.ts';
import { pings, positions } from '../trails/trails.table.ts';
import { Closing } from './closing.service.ts';

/** A partner's rows in these go whole. Documents go with their images. */
const PERSONAL_TABLES = [
  supportThreads,
  supportMessages,
  images,
  pings,
  positions,
  offers,
  passkeys,
  sessions,
];

const NOBODY = {
  phone: '',
  name: null,
  dob: null,
  vehicleType: null,
  vehicleNumber: null,
  pincode: null,
  statusReason: null,
  rating: null,
};

/** Anyone may have named the partner in a note or a reason on an order that they carried. */
async function blankOrderNotes(db: Db, partnerId: string): Promise<void> {
  const carried = db
    .select({ id: assignments.orderId })
    .from(assignments)
    .where(eq(assignments.partnerId, partnerId));
  await db
    .update(orders)
    .set({ note: null, endReason: null })
    .where(
      and(
        inArray(orders.id, carried),
        isNotNull(orders.endedAt),
        sql`coalesce(${orders.note}, ${orders.endReason}) is not null`,
      ),
    );
  await db
    .update(assignments)
    .set({ endReason: null })
    .where(and(inArray(assignments.orderId, carried), isNotNull(assignments.endReason)));
  await db.update(orderFlags).set({ note: null }).where(inArray(orderFlags.orderId, carried));
  await db
    .update(orderEvents)
    .set({ detail: sql`${orderEvents.detail} - 'reason'` })
    .where(and(inArray(orderEvents.orderId, carried), sql`${orderEvents.detail} ->> 'reason' is not null`));
  await db
    .update(auditLog)
    .set({ detail: sql`${auditLog.detail} - 'reason'` })
    .where(and(inArray(auditLog.subjectId, carried), sql`${auditLog.detail} ->> 'reason' is not null`));
}

/** The partner's row stays, emptied, so that the ledger keeps its id as a pseudonym. */
@Injectable()
export class Erasure {
  constructor(
    private readonly clock: Clock,
    private readonly closing: Closing,
    private readonly database: Database,
    private readonly money: MoneyClosing,
    private readonly partners: Partners,
    scheduler: Scheduler,
  ) {
    scheduler.every('erase-closed-accounts', HOUR, () => this.eraseDue());
  }

  private async eraseDue(): Promise<void> {
    const { db } = this.database;
    const { erasureDays } = await readSettings(db);
    const due = await db
      .select({ id: partners.id })
      .from(partners)
      .where(and(lte(partners.closedAt, this.clock.after(-erasureDays * DAY)), isNull(partners.erasedAt)));
    for (const { id } of due) await this.erase(id);
  }

  /** Every step can be repeated and the mark comes last, so the next run finishes one that was cut off. */
  private async erase(partnerId: string): Promise<void> {
    const { db } = this.database;
    for (const table of PERSONAL_TABLES) await prune(db, table, eq(table.partnerId, partnerId));
    await blankOrderNotes(db, partnerId);
    await this.database.transaction(async (tx) => {
      if ((await this.partners.lock(tx, partnerId)).erasedAt) return;
      // Money that arrived after closing needs the name, number and payout method until it is paid.
      if ((await this.closing.check(tx, partnerId)).blockers.length > 0) return;
      await this.money.erase(tx, partnerId);
      await this.partners.update(tx, partnerId, { ...NOBODY, erasedAt: this.clock.now() });
    });
  }
}
