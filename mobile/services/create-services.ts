import type { Tokens } from '@partner/domain/contract/auth';
import type { PublicConfig } from '@partner/domain/contract/settings';
import { SECOND } from '@partner/domain/rules/time';
import mitt from 'mitt';
import { createStore } from 'zustand/vanilla';
import { createAlerts } from './alerts/alerts';
import { createLocalPushChannel } from './alerts/push-channel';
import { createApi } from './api/api';
import { ApiError, receipt } from './api/api-error';
import { createHttp } from './api/http';
import type { Device } from './device';
import { ignore } from './ignore';
import { createConfigReader } from './public-config';
import { listen, serverEvents } from './realtime/server-events';
import { NO_PARTNER, type AppEvents } from './scope';
import { createSessions } from './session/sessions';
import type { AppState, Preferences } from './state';
import { createQueryClient } from './storage/query-cache';
import { createShelf } from './storage/shelf';
import { createServerClock, NEW_CLOCK } from './time/server-clock';
import { createTimers } from './time/timers';
import { canFix } from './tracking/readiness';
import type { Services } from './types';

const DEFAULT_PREFERENCES: Preferences = { alertSound: true, alertVibration: true };
const RESTORE_TRIES = 3;

/** Builds the services and starts them. They outlive React, which Android unmounts when the app is swiped away. */
export function createServices(device: Device): Services {
  const shelf = createShelf(device.storage, 'phone');
  const preferences = shelf.value('preferences', DEFAULT_PREFERENCES);
  const config = shelf.value<PublicConfig | null>('config', null);
  const clockRecord = shelf.value('clock', NEW_CLOCK);
  const store = createStore<AppState>(() => ({
    ...NO_PARTNER,
    session: { status: 'loading' },
    config: null,
    preferences: DEFAULT_PREFERENCES,
  }));

  const events = mitt<AppEvents>();
  const onEvent = serverEvents(events);
  const timers = createTimers(device.time);
  const clock = createServerClock(device.time, clockRecord);
  const http = createHttp(device.network, timers);
  const alerts = createAlerts(device.notifier, preferences.get);
  const { readConfig, checkClock } = createConfigReader(
    { http, clock, timers, record: config },
    (read, isFirst) => {
      store.setState({ config: read });
      if (isFirst) sessions.current()?.configArrived();
    },
  );
  const foundation = { device, timers, clock, checkClock, alerts, emit: events.emit };
  const sessions = createSessions(foundation, store, http, { onEvent, config: config.get, readConfig });

  const push = createLocalPushChannel(onEvent);
  push.onMessage((message) => {
    if (message.kind === 'offer') return sessions.current()?.offers.show(message.offer);
    alerts.ring(message);
    events.emit('notice', { ...message, kind: 'test_alert' });
  });

  async function start() {
    await Promise.allSettled([preferences.load(), config.load(), clockRecord.load(), push.register()]);
    clock.restarted();
    store.setState({ preferences: preferences.get(), config: config.get() });
    readConfig().catch(ignore);
    for (let tries = 1; tries <= RESTORE_TRIES; tries++) {
      try {
        return await sessions.restore();
      } catch {
        await new Promise<void>((resolve) => timers.after(SECOND, resolve));
      }
    }
    sessions.showSignedOut(null);
  }
  const started = start();

  // The location task is the heartbeat: in a pocket, nothing else runs.
  device.location.onFixes(async (fixes) => {
    timers.catchUp();
    await started;
    if (!sessions.current()) await sessions.restore();
    sessions.current()?.realtime.revive();
    await (sessions.current()?.tracker.takeFixes(fixes) ?? device.location.stop());
  });

  device.onFront(() => {
    timers.catchUp();
    if (sessions.current()) sessions.current()?.cameToFront();
    else started.then(sessions.restore).then(sessions.flush, ignore);
  });

  device.network.onChange((connected) => {
    if (!connected) return sessions.current()?.realtime.drop();
    sessions.current()?.realtime.revive();
    sessions.flush();
  });

  const signedOut = { api: createApi(device, http, null), queryClient: createQueryClient() };
  const api = () => sessions.current()?.scope.api ?? signedOut.api;

  function shift() {
    const current = sessions.current();
    if (!current) throw new ApiError('unauthorized', 401);
    return current;
  }

  async function adopt(tokens: Tokens) {
    await started;
    await sessions.adopt(receipt(tokens));
  }

  return {
    store,
    clock,
    onEvent,
    onNotice: (handler) => listen(events, 'notice', handler),
    queryClient: () => sessions.current()?.queryClient ?? signedOut.queryClient,
    refresh: async () => shift().refresh(),
    testAlert: (text) => void alerts.prepare().then(() => push.script({ kind: 'test', ...text })),
    async setPreferences(change) {
      preferences.set({ ...preferences.get(), ...change });
      store.setState({ preferences: preferences.get() });
      await Promise.all([preferences.saved(), sessions.current()?.readiness.check()]);
    },
    api: {
      get: (path, query) => api().get(path, query),
      post: (path, body, options) => api().post(path, body, options),
      put: (path, body) => api().put(path, body),
      delete: (path) => api().delete(path),
      upload: (path, upload) => api().upload(path, upload),
      imageSource: (url) => api().imageSource(url),
    },
    session: {
      requestCode: (phone) => api().post('/auth/otp/request', { phone }, { anonymous: true }),
      verifyCode: async (phone, code) =>
        adopt(await api().post('/auth/otp/verify', { phone, code }, { anonymous: true })),
      adopt,
      signOut: sessions.signOut,
      erase: sessions.erase,
      setPartner: (partner) => sessions.current()?.setPartner(partner),
    },
    duty: {
      goOnline: async (options) => shift().duty.goOnline(options),
      goOffline: async () => shift().duty.goOffline(),
    },
    offers: {
      accept: async () => shift().offers.accept(),
      reject: () => sessions.current()?.offers.reject(),
    },
    delivery: {
      arrive: async (overrideReason) => shift().delivery.arrive(overrideReason),
      submitCode: async (code) => shift().delivery.submitCode(code),
      reportIssue: async (issue) => shift().delivery.reportIssue(issue),
      handBack: async (reason) => shift().delivery.handBack(reason),
      acknowledgeOutcome: () => sessions.current()?.delivery.acknowledgeOutcome(),
    },
    readiness: {
      check: async () => sessions.current()?.readiness.check(),
      fix: async (problem) => sessions.current()?.readiness.fix(problem),
      canFix: (problem) => canFix(problem, device.settings.open !== null),
      brand: device.settings.brand,
    },
    messages: {
      send: async (message) => shift().messages.actions.send(message),
      retry: async (id) => shift().messages.actions.retry(id),
      discard: async (id) => shift().messages.actions.discard(id),
      onSent: <Answer>(handler: (answer: Answer) => void) =>
        listen(events, 'messageSent', (answer) => handler(answer as Answer)),
    },
    demo: { rideTo: async (point) => shift().demo.rideTo(point) },
  };
}
