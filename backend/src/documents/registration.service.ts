import { Injectable } from '@nestjs/common';
import type { Details, Partner, PartnerDocument } from '@partner/domain/contract/partner';
import { documentsToRecheck, isRequired, type DocumentKind } from '@partner/domain/rules/documents';
import { checkAge } from '@partner/domain/rules/registration';
import { indiaDay } from '@partner/domain/rules/time';
import { and, eq, inArray } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { invalid, Refusal } from '../common/refusal.ts';
import { Database, type Tx } from '../database/database.ts';
import { Images } from '../images/images.service.ts';
import type { Upload } from '../images/photo-upload.ts';
import { Partners, partnerView } from '../partners/partners.service.ts';
import type { PartnerRow } from '../partners/partners.table.ts';
import { Documents } from './documents.service.ts';
import { documents } from './documents.table.ts';

/** The partner's side of joining: details, photos and the request for a review. */
@Injectable()
export class Registration {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly documents: Documents,
    private readonly idempotency: Idempotency,
    private readonly images: Images,
    private readonly partners: Partners,
  ) {}

  async profile(partnerId: string): Promise<Partner> {
    return partnerView(await this.partners.get(this.database.db, partnerId));
  }

  async listDocuments(partnerId: string): Promise<PartnerDocument[]> {
    const { db } = this.database;
    return this.documents.list(db, await this.partners.get(db, partnerId));
  }

  saveDetails(partnerId: string, details: Details): Promise<Partner> {
    const age = checkAge(details.dob, indiaDay(this.clock.now()));
    if (!age.ok) throw invalid({ dob: age.cause });
    return this.database.transaction(async (tx) => {
      const kinds = documentsToRecheck(await this.lockOpen(tx, partnerId), details);
      const partner = await this.partners.update(tx, partnerId, details);
      if (kinds.length === 0) return partnerView(partner);
      const approved = and(inArray(documents.kind, kinds), eq(documents.state, 'approved'));
      await this.documents.setState(tx, partner, approved, 'uploaded');
      return partnerView(await this.reopenReview(tx, partner));
    });
  }

  async upload(
    attempt: Attempt,
    partnerId: string,
    kind: DocumentKind,
    file: Upload,
  ): Promise<PartnerDocument> {
    const jpeg = await this.images.prepare(partnerId, file);
    await this.idempotency.once(attempt, async (tx) => {
      const partner = await this.lockOpen(tx, partnerId);
      await this.documents.replacePhoto(tx, partner, kind, jpeg);
      if (isRequired(kind, partner.vehicleType)) await this.reopenReview(tx, partner);
      return partnerId;
    });
    const { db } = this.database;
    return this.documents.get(db, await this.partners.get(db, partnerId), kind);
  }

  async submit(attempt: Attempt, partnerId: string): Promise<Partner> {
    await this.idempotency.once(attempt, async (tx) => {
      const partner = await this.lockOpen(tx, partnerId);
      if (partner.status === 'suspended') throw new Refusal('wrong_status');
      await this.documents.requireComplete(tx, partner);
      // Asking again keeps a waiting partner's place in the queue, and an approved one's approval.
      if (partner.status === 'registering' || partner.status === 'rejected') {
        await this.partners.setStatus(tx, partnerId, 'pending', null);
      }
      return partnerId;
    });
    return this.profile(partnerId);
  }

  /** A request may have been on its way while the account was closed. */
  private async lockOpen(tx: Tx, partnerId: string): Promise<PartnerRow> {
    const partner = await this.partners.lock(tx, partnerId);
    if (partner.closedAt) throw new Refusal('account_closed');
    return partner;
  }

  private async reopenReview(tx: Tx, partner: PartnerRow): Promise<PartnerRow> {
    return partner.status === 'approved' ? this.partners.setStatus(tx, partner.id, 'pending', null) : partner;
  }
}
