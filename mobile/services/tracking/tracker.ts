import { FRESH_FIX_MS, isGoodAccuracy, PING_EVERY_MS } from '@partner/domain/rules/pings';
import { MINUTE, SECOND } from '@partner/domain/rules/time';
import { Mutex } from 'async-mutex';
import type { Cadence, LocationSource, RawFix } from '../device';
import { ignore } from '../ignore';
import type { PingSender } from '../outbox/ping-sender';
import type { Scope } from '../scope';
import type { Fix, PartnerSlice, ReadinessProblem } from '../state';

const TOLERANCE_MS = SECOND;
/** Android gives background jobs a daily quota of time, and each fix is one job. */
const JOB_BUDGET_MS = 1.5 * SECOND;
const STALE_AFTER_MS: Record<Cadence, number> = { onOrder: MINUTE, idle: 150 * SECOND };

const cadenceOf = ({ delivery, partner }: PartnerSlice): Cadence | null =>
  delivery ? 'onOrder' : partner?.online ? 'idle' : null;

const rounded = (value: number, places: number) => Number(value.toFixed(places));

export type Tracker = Awaited<ReturnType<typeof openTracker>>;

/** Runs the location source while on duty, and turns its fixes into pings. `source` is null until it is known. */
export async function openTracker(
  { store, shelf, clock, timers, device }: Scope,
  pings: PingSender,
  source: () => LocationSource | null,
) {
  /** When tracking last showed life. It is stored, so that a gap is noticed after the app was killed. */
  const lastSeen = shelf.value<number | null>('last-fix', null);
  await lastSeen.load();
  const lock = new Mutex();
  let cadence = cadenceOf(store.getState());
  let quietSince = clock.now();
  let pingDue = 0;
  let beatDue = 0;
  let hadGap = false;
  let stopped = false;

  /** Off duty, the way back to a seller still needs a position on screen. Nothing is recorded. */
  const showsWayBack = () => !stopped && store.getState().returnOrder !== null && device.isInFront();

  /** Starts or stops the source. A start that Android refused in the background is made up for in front. */
  const apply = () =>
    lock
      .runExclusive(() => {
        const wanted = cadence ?? (showsWayBack() ? 'idle' : null);
        return wanted ? source()?.start(wanted) : source()?.stop();
      })
      .catch(ignore);

  function noteLife() {
    const seen = lastSeen.get();
    const away = seen === null ? MINUTE : clock.now() - seen;
    if (away > FRESH_FIX_MS + MINUTE) hadGap = true;
    if (Math.abs(away) >= MINUTE) lastSeen.set(clock.now());
  }

  function follow(next: Cadence | null) {
    if (next === cadence) return;
    if (!cadence) quietSince = clock.now();
    cadence = next;
    pingDue = beatDue = 0;
    if (!next) {
      hadGap = false;
      lastSeen.set(null);
      if (!showsWayBack()) store.setState({ position: null });
    }
    void apply();
  }

  /** Phones ignore or forget the interval asked of them, so fixes are thinned here. */
  function keep(fix: Fix, everyMs: number): Promise<void> | null {
    const { accuracyM, at } = fix;
    if (!isGoodAccuracy(accuracyM) || at < pingDue - TOLERANCE_MS) return null;
    pingDue = Math.max(pingDue, at) + everyMs;
    return pings.record({
      id: device.newId(),
      lat: rounded(fix.lat, 6),
      lng: rounded(fix.lng, 6),
      accuracyM: Math.ceil(accuracyM),
      // iOS reports an unknown speed as -1.
      speed: fix.speed !== null && fix.speed >= 0 ? rounded(fix.speed, 1) : undefined,
      mocked: fix.mocked || undefined,
      orderId: store.getState().delivery?.order.id,
      ...clock.stamp(at),
    });
  }

  const stops = [
    store.subscribe((state, before) => {
      follow(cadenceOf(state));
      if (!cadence && state.returnOrder?.id !== before.returnOrder?.id) void apply();
    }),
    clock.onCorrected((byMs) => {
      pingDue = beatDue = 0;
      quietSince += byMs;
      lastSeen.set(null);
      const { position } = store.getState();
      if (position)
        store.setState({ position: { ...position, at: Math.min(position.at + byMs, clock.now()) } });
    }),
  ];

  return {
    apply,
    isOnDuty: () => cadence !== null,

    /** "Started" only means registered, so the source is started again on every return to the app. */
    resume() {
      if (cadence) noteLife();
      return apply();
    },

    async takeFixes(rawFixes: RawFix[]) {
      if (!cadence && !showsWayBack()) return apply();
      const everyMs = PING_EVERY_MS[cadence ?? 'idle'];
      const writes = [...rawFixes]
        .sort((a, b) => a.timestamp - b.timestamp)
        .flatMap(({ timestamp, ...raw }) => {
          const fix = { ...raw, at: clock.timeOfFix(timestamp) };
          if (fix.at < (store.getState().position?.at ?? 0)) return [];
          quietSince = Math.max(quietSince, fix.at);
          store.setState({ position: fix });
          return (cadence && keep(fix, everyMs)) ?? [];
        });
      if (!cadence) return;
      noteLife();
      // Weak fixes make no ping, but the server must still hear from the phone.
      if (writes.length === 0 && clock.now() < Math.max(pingDue, beatDue - TOLERANCE_MS)) return;
      beatDue = clock.now() + everyMs;
      await Promise.all(writes).catch(ignore);
      await timers.within(JOB_BUDGET_MS, pings.beat());
    },

    /** Makes the next fix a ping, however soon it comes. */
    hurry() {
      pingDue = 0;
    },

    problems(): ReadinessProblem[] {
      if (!cadence) return [];
      const { position } = store.getState();
      const gap: ReadinessProblem[] = hadGap && device.settings.open ? ['tracking_gap'] : [];
      if (clock.now() - quietSince > STALE_AFTER_MS[cadence]) return ['stale_gps', ...gap];
      return position && !isGoodAccuracy(position.accuracyM) ? ['weak_gps', ...gap] : gap;
    },

    forgetGap() {
      hadGap = false;
    },

    stop() {
      for (const stop of stops) stop();
      stopped = true;
      follow(null);
      void apply();
    },
  };
}
