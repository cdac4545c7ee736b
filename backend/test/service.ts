import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll } from 'vitest';
import { startService, type TestService } from './start-service.ts';

/** One service for a spec file. After each test its partners go offline and its waiting orders are withdrawn. */
export function useService(options?: Parameters<typeof startService>[0]): TestService {
  let service: TestService;
  beforeAll(async () => void (service = await startService(options)));
  afterEach(async () => {
    service.disconnect();
    await service.db.execute(sql`update partners set online = false where online`);
    await service.db.execute(
      sql`update offers set state = 'expired', closed_reason = 'withdrawn' where state = 'pending'`,
    );
    await service.db.execute(
      sql`update orders set status = 'cancelled', ended_at = created_at where status = 'offered'`,
    );
  });
  afterAll(() => service.close());
  return new Proxy({} as TestService, { get: (_, name) => service[name] });
}
