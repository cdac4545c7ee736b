import { Injectable } from '@nestjs/common';
import type {
  PartnerDocument,
  PartnerFile,
  PartnerStatusBody,
  ReviewBody,
} from '@partner/domain/contract/partner';
import { DOCUMENT_KINDS, isRequired } from '@partner/domain/rules/documents';
import { and, eq, inArray } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { found, Refusal } from '../common/refusal.ts';
import { Database, type Tx } from '../database/database.ts';
import { Partners } from '../partners/partners.service.ts';
import type { PartnerRow } from '../partners/partners.table.ts';
import { Audit } from '../staff/audit.service.ts';
import { Documents } from './documents.service.ts';
import { documents } from './documents.table.ts';
import { PartnerFiles } from './partner-files.service.ts';

/** Staff's decisions about a partner and their documents. */
@Injectable()
export class Review {
  constructor(
    private readonly database: Database,
    private readonly audit: Audit,
    private readonly documents: Documents,
    private readonly files: PartnerFiles,
    private readonly idempotency: Idempotency,
    private readonly partners: Partners,
  ) {}

  async decideDocument(
    attempt: Attempt,
    staff: StaffCaller,
    id: string,
    body: ReviewBody,
  ): Promise<PartnerDocument> {
    const { db } = this.database;
    const { partnerId, kind } = found(await db.select().from(documents).where(eq(documents.id, id)));
    const reason = body.state === 'rejected' ? (body.rejectReason ?? null) : null;
    await this.idempotency.once(attempt, async (tx) => {
      const partner = await this.lockAsSeen(tx, partnerId, body.version);
      await this.documents.setState(tx, partner, eq(documents.id, id), body.state, reason);
      await this.audit.record(
        tx,
        staff,
        `document.${body.state === 'approved' ? 'approve' : 'reject'}`,
        partnerId,
        { kind },
      );
      // The next move is the partner's, so they leave the queue, or the road, until they submit again.
      const submitted = partner.status === 'pending' || partner.status === 'approved';
      if (reason && submitted && isRequired(kind, partner.vehicleType)) {
        await this.partners.setStatus(tx, partnerId, 'rejected', reason);
      }
      return id;
    });
    return this.documents.get(db, await this.partners.get(db, partnerId), kind);
  }

  async decidePartner(
    attempt: Attempt,
    staff: StaffCaller,
    id: string,
    body: PartnerStatusBody,
  ): Promise<PartnerFile> {
    const { status } = body;
    await this.idempotency.once(attempt, async (tx) => {
      const partner = await this.lockAsSeen(tx, id, body.version);
      if (status === 'approved') await this.approveDocuments(tx, staff, partner);
      await this.partners.setStatus(tx, id, status, status === 'approved' ? null : (body.reason ?? null));
      await this.audit.record(tx, staff, 'partner.status', id, { from: partner.status, to: status });
      return id;
    });
    return this.files.get(id);
  }

  /** Approving a partner also approves the required documents that nobody has decided on yet. */
  private async approveDocuments(tx: Tx, staff: StaffCaller, partner: PartnerRow): Promise<void> {
    await this.documents.requireComplete(tx, partner);
    const required = DOCUMENT_KINDS.filter((kind) => isRequired(kind, partner.vehicleType));
    const undecided = and(eq(documents.state, 'uploaded'), inArray(documents.kind, required));
    for (const { kind } of await this.documents.setState(tx, partner, undecided, 'approved')) {
      await this.audit.record(tx, staff, 'document.approve', partner.id, { kind });
    }
  }

  private async lockAsSeen(tx: Tx, partnerId: string, version: string | undefined): Promise<PartnerRow> {
    const partner = await this.partners.lock(tx, partnerId);
    if (partner.closedAt) throw new Refusal('account_closed');
    if (version && version !== (await this.files.of(tx, partner)).version)
      throw new Refusal('changed_meanwhile');
    return partner;
  }
}
