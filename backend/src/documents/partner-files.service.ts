import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import type { DeskPartner, PartnerFile, PartnersQuery } from '@partner/domain/contract/partner';
import { and, eq, isNull } from 'drizzle-orm';
import { Pager } from '../common/paging.ts';
import { Database, type Db } from '../database/database.ts';
import { partnerMatches } from '../partners/partner-search.ts';
import { Partners, partnerView } from '../partners/partners.service.ts';
import { partners, type PartnerRow } from '../partners/partners.table.ts';
import { Documents } from './documents.service.ts';

const statusSince = (row: PartnerRow): Date => row.statusChangedAt ?? row.createdAt;

const deskView = (row: PartnerRow): DeskPartner => ({
  ...partnerView(row),
  statusChangedAt: statusSince(row).toISOString(),
  closedAt: row.closedAt?.toISOString() ?? null,
});

/** What staff read about partners. */
@Injectable()
export class PartnerFiles {
  constructor(
    private readonly database: Database,
    private readonly documents: Documents,
    private readonly partners: Partners,
  ) {}

  /** Pending partners are the review queue, longest wait first. Any other list has the newest first. */
  async list(query: PartnersQuery): Promise<Page<DeskPartner>> {
    const { status, search } = query;
    const queue = status === 'pending';
    const time = queue ? partners.statusChangedAt : partners.createdAt;
    const pager = new Pager(query, time, partners.id, { oldestFirst: queue });
    const rows = await this.database.db
      .select()
      .from(partners)
      .where(
        and(
          pager.where,
          status ? and(eq(partners.status, status), isNull(partners.closedAt)) : isNull(partners.erasedAt),
          partnerMatches(search),
        ),
      )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, (row) => [queue ? statusSince(row) : row.createdAt, row.id], deskView);
  }

  async get(partnerId: string): Promise<PartnerFile> {
    const { db } = this.database;
    return this.of(db, await this.partners.get(db, partnerId));
  }

  async of(db: Db, partner: PartnerRow): Promise<PartnerFile> {
    const documents = await this.documents.list(db, partner);
    const { name, dob, vehicleType, vehicleNumber, pincode } = partner;
    const shown = [name, dob, vehicleType, vehicleNumber, pincode, documents.map(({ fileUrl }) => fileUrl)];
    const version = createHash('sha256').update(JSON.stringify(shown)).digest('base64url');
    return { ...deskView(partner), documents, version };
  }
}
