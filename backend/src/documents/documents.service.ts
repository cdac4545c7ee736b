import { Injectable } from '@nestjs/common';
import type { PartnerDocument } from '@partner/domain/contract/partner';
import { DOCUMENT_KINDS, isRequired, needsPhoto, type DocumentKind } from '@partner/domain/rules/documents';
import { and, eq, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Refusal } from '../common/refusal.ts';
import type { Db, Tx } from '../database/database.ts';
import { Images, imageUrl } from '../images/images.service.ts';
import type { PartnerRow } from '../partners/partners.table.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { documents, type DocumentRow } from './documents.table.ts';

const documentView = (partner: PartnerRow, kind: DocumentKind, row?: DocumentRow): PartnerDocument => ({
  id: row?.id ?? `${partner.id}:${kind}`,
  partnerId: partner.id,
  kind,
  required: isRequired(kind, partner.vehicleType),
  fileUrl: row ? imageUrl(row.imageId) : null,
  state: row?.state ?? 'missing',
  rejectReason: row?.rejectReason ?? null,
  updatedAt: (row?.updatedAt ?? partner.createdAt).toISOString(),
});

/** The methods that write take the partner's locked row. */
@Injectable()
export class Documents {
  constructor(
    private readonly clock: Clock,
    private readonly images: Images,
    private readonly realtime: Realtime,
  ) {}

  /** Always all four kinds. */
  async list(db: Db, partner: PartnerRow): Promise<PartnerDocument[]> {
    const rows = await db.select().from(documents).where(eq(documents.partnerId, partner.id));
    return DOCUMENT_KINDS.map((kind) =>
      documentView(
        partner,
        kind,
        rows.find((row) => row.kind === kind),
      ),
    );
  }

  async get(db: Db, partner: PartnerRow, kind: DocumentKind): Promise<PartnerDocument> {
    return documentView(partner, kind, await this.find(db, partner, kind));
  }

  /** Refuses unless the details and every required photo are there. */
  async requireComplete(db: Db, partner: PartnerRow): Promise<void> {
    if (partner.name === null) throw new Refusal('details_missing');
    if ((await this.list(db, partner)).some(needsPhoto)) throw new Refusal('documents_incomplete');
  }

  async replacePhoto(tx: Tx, partner: PartnerRow, kind: DocumentKind, jpeg: Buffer): Promise<void> {
    const earlier = await this.find(tx, partner, kind);
    const imageId = await this.images.store(tx, partner.id, 'document', jpeg);
    const fresh = { imageId, state: 'uploaded' as const, rejectReason: null, updatedAt: this.clock.now() };
    const rows = await tx
      .insert(documents)
      .values({ partnerId: partner.id, kind, ...fresh })
      .onConflictDoUpdate({ target: [documents.partnerId, documents.kind], set: fresh })
      .returning();
    if (earlier) await this.images.remove(tx, earlier.imageId);
    this.announce(tx, partner, rows);
  }

  async setState(
    tx: Tx,
    partner: PartnerRow,
    which: SQL | undefined,
    state: DocumentRow['state'],
    rejectReason: string | null = null,
  ): Promise<DocumentRow[]> {
    const rows = await tx
      .update(documents)
      .set({ state, rejectReason, updatedAt: this.clock.now() })
      .where(and(eq(documents.partnerId, partner.id), which))
      .returning();
    this.announce(tx, partner, rows);
    return rows;
  }

  private async find(db: Db, partner: PartnerRow, kind: DocumentKind): Promise<DocumentRow | undefined> {
    const [row] = await db
      .select()
      .from(documents)
      .where(and(eq(documents.partnerId, partner.id), eq(documents.kind, kind)));
    return row;
  }

  private announce(tx: Tx, partner: PartnerRow, rows: DocumentRow[]): void {
    for (const row of rows) {
      this.realtime.toPartner(tx, partner.id, 'document:update', documentView(partner, row.kind, row));
    }
    this.realtime.toStaff(tx, 'partners');
  }
}
