import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useService } from '../../test/service.ts';
import { rowsOf } from '../database/database.ts';
import { partnerMatches } from './partner-search.ts';

const service = useService();

test.for(['rahim', 'রহিম', '+91 98320 12345', 'wb 65'])(
  'a search for %s can use the index',
  async (search) => {
    const plan = await service.database.transaction(async (tx) => {
      await tx.execute(sql`set local enable_seqscan = off`);
      return rowsOf(tx, sql`explain select from partners where ${partnerMatches(search)}`);
    });
    expect(JSON.stringify(plan)).toContain('Index Scan on partner_search');
  },
);
