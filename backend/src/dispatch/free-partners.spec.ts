import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { PICKUP } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';
import { freePartners } from './free-partners.ts';

const service = useService();

test('reads each table once, though the statistics show a quiet night', async () => {
  const rider = await service.rider();
  await service.db.execute(sql`analyze positions, partners, assignments, offers`);
  let plan = '';
  const explaining = {
    async execute(query) {
      plan = JSON.stringify((await service.db.execute(sql`explain ${query}`)).rows);
      return service.db.execute(query);
    },
  };
  expect(await freePartners(explaining, [PICKUP], service.clock.now())).toMatchObject([{ id: rider.id }]);
  expect(plan.match(/hashed SubPlan/g)).toHaveLength(3);
});
