import type { Tokens } from '@partner/domain/contract/auth';
import { SECOND } from '@partner/domain/rules/time';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi } from '../api/api';
import type { Http } from '../api/http';
import { ignore } from '../ignore';
import { NO_PARTNER, type Foundation } from '../scope';
import type { AppState, PartnerSlice, Session } from '../state';
import { createShelf } from '../storage/shelf';
import { createAccess, type Credentials } from './access';
import { openShift, type Shift, type Surroundings } from './shift';

/** How long leaving waits for a server that may be out of reach. */
const FAREWELL_MS = 3 * SECOND;

type Reason = Extract<Session, { status: 'signed_out' }>['reason'];

const isDrained = ({ queuedActions, queuedPings, messages }: PartnerSlice) =>
  queuedActions + queuedPings === 0 && messages.every(({ refusal }) => refusal);

/** Who is signed in. One change at a time, so that two partners' shifts never overlap. */
export function createSessions(
  foundation: Foundation,
  app: StoreApi<AppState>,
  http: Http,
  surroundings: Surroundings,
) {
  const { device, clock, timers } = foundation;
  const lock = new Mutex();
  /** `shown` is false for a replaced phone that is still uploading. */
  let held: { shift: Shift; credentials: Credentials; shown: boolean } | null = null;
  let latest: Shift | null = null;

  const showSignedOut = (reason: Reason) =>
    app.setState({ ...NO_PARTNER, session: { status: 'signed_out', reason } });

  const ifStillHeld = (shift: Shift, work: () => Promise<void>) =>
    void lock.runExclusive(async () => (held?.shift === shift ? work() : undefined)).catch(ignore);

  async function release() {
    const shift = held?.shift;
    held = null;
    await shift?.close();
    if (shift) await device.photos.clearCache().catch(ignore);
  }

  async function leave(reason: Reason) {
    await device.secrets.clear();
    const released = release();
    showSignedOut(reason);
    await released;
  }

  async function retire() {
    if (!held) return;
    const { shift, credentials } = held;
    held.shown = false;
    showSignedOut('session_replaced');
    shift.retire();
    const leaveIfDrained = (state: PartnerSlice) =>
      isDrained(state) && ifStillHeld(shift, () => leave('session_replaced'));
    shift.scope.store.subscribe(leaveIfDrained);
    leaveIfDrained(shift.scope.store.getState());
    await device.secrets.write(JSON.stringify({ ...credentials, replaced: true }));
  }

  async function open(credentials: Credentials) {
    const isShown = () => held?.credentials === credentials && held.shown;
    const access = createAccess(http, clock, credentials, {
      replaced: () => ifStillHeld(shift, async () => (isShown() ? retire() : undefined)),
      ended: (reason) => ifStillHeld(shift, () => leave(isShown() ? reason : 'session_replaced')),
    });
    const store = createStore(() => NO_PARTNER);
    const shift = await openShift(
      {
        ...foundation,
        store,
        access,
        shelf: createShelf(device.storage, credentials.partnerId),
        api: createApi(device, http, access),
        // An answer that arrives after the partner left must not reach the next one's screen or pocket.
        emit: ((name, payload) => isShown() && foundation.emit(name, payload)) as Foundation['emit'],
        alerts: { ...foundation.alerts, ring: (alert) => void (isShown() && foundation.alerts.ring(alert)) },
      },
      surroundings,
    );
    held = { shift, credentials, shown: true };
    latest = shift;
    if (credentials.replaced) return retire();
    store.subscribe(() => isShown() && app.setState(store.getState()));
    app.setState({ ...store.getState(), session: { status: 'signed_in', partnerId: credentials.partnerId } });
    shift.start();
  }

  return {
    current: () => (held?.shown ? held.shift : null),
    flush: () => void held?.shift.flush(),
    showSignedOut,

    /** Rejects when the phone's storage cannot be read just now. That is no sign-out, and nothing is cleared. */
    restore: () =>
      lock.runExclusive(async () => {
        if (held) return;
        const secret = await device.secrets.read();
        if (secret) await open(JSON.parse(secret) as Credentials);
        else if (app.getState().session.status === 'loading') showSignedOut(null);
      }),

    adopt: (tokens: Tokens) =>
      lock.runExclusive(async () => {
        if (held) await timers.within(FAREWELL_MS, held.shift.flush());
        const credentials = { ...tokens, issuedAt: clock.now() };
        await device.secrets.write(JSON.stringify(credentials));
        await release();
        await open(credentials);
      }),

    signOut: () =>
      lock.runExclusive(async () => {
        if (!held) return 'signed_out';
        const { flush, scope } = held.shift;
        if (scope.store.getState().delivery) return 'order_in_progress';
        await timers.within(FAREWELL_MS, flush());
        let refusal: unknown;
        await timers.within(
          FAREWELL_MS,
          scope.api.post('/auth/sign-out').catch((error: { code: unknown }) => (refusal = error.code)),
        );
        if (refusal === 'order_in_progress') return 'order_in_progress';
        await leave(null);
        return 'signed_out';
      }),

    erase: () =>
      lock.runExclusive(async () => {
        // Deleting the account ends the session too, and that news can arrive first.
        await leave(null);
        await latest?.messages.discardAll();
        await latest?.scope.shelf.erase();
      }),
  };
}
