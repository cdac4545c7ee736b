import { Injectable } from '@nestjs/common';
import type { Settings } from '@partner/domain/contract/settings';
import { sql } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Database, type Db } from '../database/database.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { Audit } from '../staff/audit.service.ts';
import { settings } from './settings.table.ts';

const DEFAULTS: Settings = {
  basePay: 2500,
  perKm: 800,
  roadFactor: 1.3,
  secondOfferAfterS: 4,
  roundEveryS: 10,
  offersPerRound: 2,
  helpline: null,
  trailDays: 30,
  erasureDays: 30,
};

export async function readSettings(db: Db): Promise<Settings> {
  const rows = await db.select().from(settings);
  return { ...DEFAULTS, ...Object.fromEntries(rows.map(({ name, stored }) => [name, stored.value])) };
}

@Injectable()
export class SettingsEditor {
  constructor(
    private readonly database: Database,
    private readonly audit: Audit,
    private readonly realtime: Realtime,
  ) {}

  change(staff: StaffCaller, changes: Partial<Settings>): Promise<Settings> {
    const rows = Object.entries(changes).map(([name, value]) => ({ name, stored: { value } }));
    return this.database.transaction(async (tx) => {
      if (rows.length > 0) {
        await tx
          .insert(settings)
          .values(rows)
          .onConflictDoUpdate({ target: settings.name, set: { stored: sql`excluded.stored` } });
        await this.audit.record(tx, staff, 'settings.change', null, changes);
        this.realtime.toStaff(tx, 'settings');
      }
      return readSettings(tx);
    });
  }
}
