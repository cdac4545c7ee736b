import { Injectable } from '@nestjs/common';
import type { PartnerState } from '@partner/domain/contract/duty';
import type { Partner } from '@partner/domain/contract/partner';
import { HOUR, MINUTE } from '@partner/domain/rules/time';
import { and, eq, isNull, lt, notExists } from 'drizzle-orm';
import { Sessions } from '../auth/sessions.service.ts';
import type { PartnerCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Refusal } from '../common/refusal.ts';
import { Scheduler } from '../common/scheduler.ts';
import { Database, type Db } from '../database/database.ts';
import { Offers } from '../dispatch/offers.service.ts';
import { assignments } from '../orders/orders.table.ts';
import { PartnerOrders } from '../orders/partner-orders.service.ts';
import { Partners, partnerView } from '../partners/partners.service.ts';
import { partners } from '../partners/partners.table.ts';
import { positions } from '../trails/trails.table.ts';
import { recordContact } from '../trails/trails.ts';

const NO_CONTACT_MS = 2 * HOUR;

const activeOrderOf = (db: Db, partnerId: string | typeof partners.id) =>
  db
    .select({ id: assignments.id })
    .from(assignments)
    .where(and(eq(assignments.partnerId, partnerId), isNull(assignments.endedAt)));

@Injectable()
export class Presence {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly partners: Partners,
    private readonly sessions: Sessions,
    private readonly offers: Offers,
    private readonly orders: PartnerOrders,
    scheduler: Scheduler,
  ) {
    scheduler.every('end-silent-shifts', MINUTE, () => this.endSilentShifts());
  }

  async state(partnerId: string): Promise<PartnerState> {
    // The offer is read first: one accepted meanwhile then shows as an order, not as nothing.
    const offer = await this.offers.deliver(partnerId);
    const orders = await this.orders.current(partnerId);
    const partner = partnerView(await this.partners.get(this.database.db, partnerId));
    return {
      partner,
      offer: orders.activeOrder ? null : offer,
      ...orders,
      serverTime: this.clock.now().toISOString(),
    };
  }

  set(partnerId: string, online: boolean): Promise<Partner> {
    return this.database.transaction(async (tx) => {
      const partner = await this.partners.lock(tx, partnerId);
      if (!online) return partnerView(await this.partners.endDuty(tx, partner, null));
      if (partner.status !== 'approved') throw new Refusal('not_approved');
      await recordContact(tx, partnerId, this.clock.now());
      return partnerView(await this.partners.update(tx, partnerId, { online, offlineReason: null }));
    });
  }

  signOut({ id, sessionId }: PartnerCaller): Promise<void> {
    return this.database.transaction(async (tx) => {
      const partner = await this.partners.lock(tx, id);
      if ((await activeOrderOf(tx, id)).length > 0) throw new Refusal('order_in_progress');
      await this.partners.endDuty(tx, partner, null);
      await this.sessions.end(tx, 'id', sessionId);
    });
  }

  private async endSilentShifts(): Promise<void> {
    await this.database.transaction(async (tx) => {
      const silent = await tx
        .select({ partner: partners })
        .from(partners)
        .innerJoin(positions, eq(positions.partnerId, partners.id))
        .where(
          and(
            partners.online.getSQL(),
            lt(positions.contactAt, this.clock.after(-NO_CONTACT_MS)),
            notExists(activeOrderOf(tx, partners.id)),
          ),
        )
        // The rest wait a minute; they get no offers anyway.
        .limit(100)
        .for('no key update', { of: partners, skipLocked: true });
      for (const { partner } of silent) await this.partners.endDuty(tx, partner, 'no_contact');
    });
  }
}
