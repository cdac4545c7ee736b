import { Injectable } from '@nestjs/common';
import type { Partner } from '@partner/domain/contract/partner';
import type { PartnerStatus } from '@partner/domain/rules/partners';
import { eq, isNull } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { found } from '../common/refusal.ts';
import { only, type Db, type Tx } from '../database/database.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { partners, type PartnerRow } from './partners.table.ts';

export const partnerView = (row: PartnerRow): Partner => ({
  id: row.id,
  authUserId: row.id,
  phone: row.phone,
  name: row.name,
  dob: row.dob,
  vehicleType: row.vehicleType,
  vehicleNumber: row.vehicleNumber,
  pincode: row.pincode,
  status: row.status,
  statusReason: row.statusReason,
  online: row.online,
  offlineReason: row.offlineReason,
  rating: row.rating,
  createdAt: row.createdAt.toISOString(),
});

@Injectable()
export class Partners {
  constructor(
    private readonly clock: Clock,
    private readonly events: DomainEvents,
    private readonly realtime: Realtime,
  ) {}

  async get(db: Db, id: string): Promise<PartnerRow> {
    return found(await db.select().from(partners).where(eq(partners.id, id)));
  }

  /** Serialises a partner's money and duty. Where an order is locked too, lock the order first. */
  async lock(tx: Tx, id: string): Promise<PartnerRow> {
    return found(await tx.select().from(partners).where(eq(partners.id, id)).for('no key update'));
  }

  /** Also locks the row. */
  async findOrCreate(tx: Tx, phone: string): Promise<PartnerRow> {
    const rows = await tx
      .insert(partners)
      .values({ phone, createdAt: this.clock.now() })
      .onConflictDoUpdate({ target: partners.phone, targetWhere: isNull(partners.closedAt), set: { phone } })
      .returning();
    return only(rows);
  }

  async update(tx: Tx, id: string, changes: Partial<PartnerRow>): Promise<PartnerRow> {
    const partner = only(await tx.update(partners).set(changes).where(eq(partners.id, id)).returning());
    this.realtime.toPartner(tx, id, 'partner:update', partnerView(partner));
    return partner;
  }

  /** Losing approval ends the shift but leaves an active order to be finished. */
  async setStatus(tx: Tx, id: string, status: PartnerStatus, reason: string | null): Promise<PartnerRow> {
    const partner = await this.update(tx, id, {
      status,
      statusReason: reason,
      statusChangedAt: this.clock.now(),
    });
    this.realtime.toStaff(tx, 'partners');
    return status === 'approved' ? partner : this.endDuty(tx, partner, 'not_approved');
  }

  /** `partner` is the locked row. */
  async endDuty(tx: Tx, partner: PartnerRow, offlineReason: Partner['offlineReason']): Promise<PartnerRow> {
    if (!partner.online) return partner;
    await this.events.emitSerial('partnerLeftDuty', { tx, partnerId: partner.id });
    return this.update(tx, partner.id, { online: false, offlineReason, dutyEndedAt: this.clock.now() });
  }
}
