import type { PublicConfig } from '@partner/domain/contract/settings';
import { createActionSender } from '../delivery/action-sender';
import { createDelivery } from '../delivery/delivery';
import { openOrderBook } from '../delivery/order-book';
import { openDemo } from '../demo/demo';
import { ignore } from '../ignore';
import { createOffers } from '../offers/offers';
import { openMessages } from '../outbox/messages';
import { openPingQueue } from '../outbox/ping-queue';
import { createPingSender } from '../outbox/ping-sender';
import { createRealtime } from '../realtime/realtime';
import type { Scope } from '../scope';
import { openQueryCache } from '../storage/query-cache';
import { openDuty } from '../tracking/duty';
import { createReadiness } from '../tracking/readiness';
import { openTracker } from '../tracking/tracker';
import type { Services, Unsubscribe } from '../types';
import { openPartnerSync } from './partner-sync';

export interface Surroundings {
  onEvent: Services['onEvent'];
  config(): PublicConfig | null;
  /** Reads the configuration again if it is old. */
  readConfig(): Promise<void>;
}

export type Shift = Awaited<ReturnType<typeof openShift>>;

/** Wires together everything that runs for one signed-in partner. Nothing moves until `start` or `retire`. */
export async function openShift(scope: Scope, { onEvent, config, readConfig }: Surroundings) {
  const { store, shelf, access, device } = scope;
  const readState = () => sync.lane.kick();

  const queries = await openQueryCache(shelf, scope.timers);
  const book = await openOrderBook(scope, {
    readState,
    ended: queries.readAgain,
    changed() {
      for (const lane of [actions.lane, actions.lateLane, demo.lane]) lane.kick();
    },
  });
  const actions = createActionSender(scope, book, readState);
  const offers = createOffers(scope, { takeOrder: book.take, readState, reconnect: () => realtime.revive() });
  const sync = await openPartnerSync(scope, book, offers);
  const realtime = createRealtime(scope, () => {
    catchUp().catch(ignore);
    if (device.isInFront()) queries.readAgain();
  });
  const pings = createPingSender(scope, await openPingQueue(shelf), realtime, sync.expectHeartbeat);
  const messages = await openMessages(scope);
  const demo = await openDemo(scope, {
    isDemo: () => config()?.demo ?? null,
    takeFixes: (fixes) => void tracker.takeFixes(fixes),
    hurry: () => tracker.hurry(),
    sourceChanged: () => void resumeTracking(),
  });
  const source = () => (config() ? demo.source() : null);
  const tracker = await openTracker(scope, pings, source);
  const readiness = createReadiness(scope, tracker, source, () => {
    const { partner, switching } = store.getState();
    if (partner?.online && !switching) duty.goOffline().catch(ignore);
  });
  const duty = await openDuty(scope, {
    tracker,
    readiness,
    readState,
    setPartner: sync.setPartner,
    async source() {
      if (!config()) await readConfig();
      if (!source()) await demo.lane.run();
      return source() ?? device.location;
    },
  });

  const queues = [actions.lane, actions.lateLane, pings.lane, messages.lane];
  const flush = () => Promise.allSettled(queues.map((lane) => lane.run()));
  let stops: Unsubscribe[] = [];

  async function resumeTracking() {
    await tracker.resume();
    await readiness.check();
  }

  function catchUp() {
    void flush();
    readConfig().catch(ignore);
    return sync.lane.run();
  }

  /** Ends all but the queues. */
  function standDown() {
    for (const stop of [...stops, realtime.close, offers.stop, readiness.stop, tracker.stop]) stop();
    sync.lane.close();
    demo.lane.close();
    queries.forget();
  }

  return {
    scope,
    queryClient: queries.client,
    delivery: createDelivery(scope, book, actions),
    offers,
    duty,
    readiness,
    tracker,
    realtime,
    demo,
    messages,
    setPartner: sync.setPartner,
    flush,

    start() {
      stops = [
        onEvent('offer:closed', offers.closed),
        onEvent('order:update', book.take),
        onEvent('partner:update', sync.setPartner),
        onEvent('earnings:update', queries.readAgain),
      ];
      realtime.revive();
      demo.lane.kick();
      catchUp().catch(ignore);
      void resumeTracking();
    },

    refresh() {
      realtime.revive();
      return catchUp();
    },

    cameToFront() {
      realtime.reviveInFront();
      catchUp().catch(ignore);
      queries.readAgain();
      scope.alerts.dismiss('order');
      void resumeTracking();
    },

    configArrived() {
      demo.lane.kick();
      void resumeTracking();
    },

    /** Another phone took over. This one stops working, and uploads what it had queued. */
    retire() {
      standDown();
      actions.markReplaced();
      void flush();
    },

    async close() {
      standDown();
      for (const lane of queues) lane.close();
      access.close();
      await shelf.close();
    },
  };
}
