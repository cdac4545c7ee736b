import type { Partner } from '@partner/domain/contract/partner';
import type { LocationSource } from '../device';
import { ignore } from '../ignore';
import type { Scope } from '../scope';
import type { Services } from '../types';
import type { Readiness } from './readiness';
import type { Tracker } from './tracker';

interface Parts {
  tracker: Tracker;
  readiness: Readiness;
  source(): Promise<LocationSource>;
  setPartner(partner: Partner): void;
  readState(): void;
}

export async function openDuty(
  { store, shelf, api, alerts, device }: Scope,
  { tracker, readiness, source, setPartner, readState }: Parts,
): Promise<Services['duty']> {
  const consent = shelf.value('consent', { disclosed: false, askedBackground: false });
  await consent.load();

  async function switchTo<T>(switching: 'online' | 'offline', work: () => Promise<T>): Promise<T> {
    store.setState({ switching });
    try {
      return await work();
    } finally {
      store.setState({ switching: null });
    }
  }

  async function setPresence(online: boolean) {
    try {
      setPartner(await api.put<Partner>('/partner/presence', { online }));
    } catch (error) {
      // With a lost reply the server has switched all the same.
      readState();
      throw error;
    }
  }

  /** Last, because Android leaves the app for it. Once, because the banner offers it from then on. */
  async function askForBackground(location: LocationSource) {
    await tracker.apply();
    if (!consent.get().askedBackground) {
      consent.set({ ...consent.get(), askedBackground: true });
      await location.requestBackground().catch(ignore);
    }
    await readiness.check();
  }

  return {
    goOnline: (options) =>
      switchTo('online', async () => {
        const location = await source();
        if (options?.disclosed) consent.set({ ...consent.get(), disclosed: true });
        if (location === device.location && !consent.get().disclosed) return 'needs_disclosure';
        const problem = await location.request();
        if (problem) {
          await readiness.check();
          return problem;
        }
        await alerts.prepare();
        await setPresence(true);
        void askForBackground(location);
        return 'online';
      }),

    goOffline: () => switchTo('offline', () => setPresence(false)),
  };
}
