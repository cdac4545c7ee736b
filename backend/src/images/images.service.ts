import { Injectable } from '@nestjs/common';
import { HOUR } from '@partner/domain/rules/time';
import { and, eq } from 'drizzle-orm';
import type { PartnerCaller, StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Limits } from '../common/limits.ts';
import { found } from '../common/refusal.ts';
import { Database, only, type Tx } from '../database/database.ts';
import { cleanPhoto } from './clean-photo.ts';
import { images, type ImagePurpose } from './images.table.ts';
import type { Upload } from './photo-upload.ts';

const UPLOADS = { name: 'uploads', max: 60, windowMs: HOUR };

export const imageUrl = (imageId: string): string => `/api/images/${imageId}`;

/** Support agents need chat photos but not identity papers. */
function visibleTo(caller: PartnerCaller | StaffCaller) {
  if (caller.kind === 'partner') return eq(images.partnerId, caller.id);
  return caller.role === 'support' ? eq(images.purpose, 'chat') : undefined;
}

@Injectable()
export class Images {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
  ) {}

  /** Checks and re-encodes an upload. It is slow, so call it before the transaction. */
  async prepare(callerId: string, upload: Upload): Promise<Buffer> {
    await this.limits.spend(this.database.db, UPLOADS, callerId);
    return cleanPhoto(upload?.buffer);
  }

  async store(tx: Tx, partnerId: string, purpose: ImagePurpose, jpeg: Buffer): Promise<string> {
    const row = { partnerId, purpose, jpeg, createdAt: this.clock.now() };
    return only(await tx.insert(images).values(row).returning({ id: images.id })).id;
  }

  async remove(tx: Tx, imageId: string): Promise<void> {
    await tx.delete(images).where(eq(images.id, imageId));
  }

  async read(caller: PartnerCaller | StaffCaller, imageId: string): Promise<Buffer> {
    const rows = await this.database.db
      .select({ jpeg: images.jpeg })
      .from(images)
      .where(and(eq(images.id, imageId), visibleTo(caller)));
    return found(rows).jpeg;
  }
}
