import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApp } from '../src/app.ts';
import { Sessions } from '../src/auth/sessions.service.ts';
import { Clock } from '../src/common/clock.ts';
import { Scheduler } from '../src/common/scheduler.ts';
import { Partners } from '../src/partners/partners.service.ts';
import { StaffAccounts } from '../src/staff/staff-accounts.service.ts';
import { Rider, Staff } from './actors.ts';
import { Client } from './client.ts';
import { openTestDatabase } from './test-database.ts';

/** Runs with real time, and can be moved. */
class MovableClock extends Clock {
  private offset = 0;

  override now() {
    return new Date(Date.now() + this.offset);
  }

  advance(ms) {
    this.offset += ms;
  }

  set(time) {
    this.offset = new Date(time).getTime() - Date.now();
  }
}

/**
 * The real backend on loopback and a fresh database. Jobs run only through `run(name)`, unless `jobs` is set.
 * `config` overrides the demo's settings; `clock` replaces the movable one.
 */
export async function startService({ config: changes = {}, jobs = false, clock = new MovableClock() } = {}) {
  const database = await openTestDatabase();
  const config = {
    mode: 'demo' as const,
    samples: false,
    secret: randomBytes(32),
    publicUrl: null,
    mapboxToken: null,
    sms: null,
    passkeys: null,
    ...changes,
  };
  const clients: Client[] = [];
  let phones = 9832100000;

  async function listen(port) {
    const app = await createApp({ config, database, clock });
    // Client and server share this event loop, so a busy test would lose the race with an idle time-out.
    app.getHttpServer().keepAliveTimeout = 0;
    await app.listen(port, '127.0.0.1');
    if (jobs) app.get(Scheduler).start();
    return app;
  }

  async function stop() {
    await service.app.get(Scheduler).stop();
    await service.app.close();
  }

  const app = await listen(0);
  const url = await app.getUrl();
  const track = (client) => (clients.push(client), client);

  const service = {
    app,
    url,
    clock,
    database,
    db: database.db,
    admin: new Staff(url),
    nobody: new Client(url),

    run: (job) => service.app.get(Scheduler).run(job),

    /** Moves the clock on and lets dispatch catch up. */
    async pass(ms) {
      clock.advance(ms);
      await service.run('dispatch');
    },

    /** Signed in and approved, unless `details` (columns of the partner's row) say otherwise. */
    async partner(details = {}): Promise<Rider> {
      const phone = `+91${(phones += 1)}`;
      const profile = {
        name: `Sample Partner ${phones % 100_000}`,
        dob: '1995-05-05',
        vehicleType: 'bicycle',
        pincode: '732101',
        status: 'approved',
      } as const;
      const tokens = await database.transaction(async (tx) => {
        const { id } = await service.app.get(Partners).findOrCreate(tx, phone);
        await service.app.get(Partners).update(tx, id, { ...profile, ...details });
        return service.app.get(Sessions).openForPartner(tx, id);
      });
      return track(new Rider(url).adopt(phone, tokens));
    },

    /** Approved, online and with a fresh fix, at the sample pickup unless placed elsewhere. */
    rider: async (position?): Promise<Rider> => (await service.partner()).goOnline(position),

    async staff(role, username = role): Promise<Staff> {
      await service.app.get(StaffAccounts).ensure(username, 'demo', role);
      return track(await new Staff(url).signIn(username, 'demo'));
    },

    /** A new process, as far as clients can tell: the same port and database, and nothing in memory. */
    async restart() {
      await stop();
      // Lets fetch notice that its kept-alive connections are gone.
      await sleep(100);
      service.app = await listen(Number(new URL(url).port));
    },

    disconnect() {
      for (const client of clients) client.disconnect();
    },

    async close() {
      service.disconnect();
      await stop();
      await database.close();
    },
  };
  service.admin = await service.staff('admin');
  return service;
}

export type TestService = Awaited<ReturnType<typeof startService>>;
