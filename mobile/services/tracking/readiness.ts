import { SECOND } from '@partner/domain/rules/time';
import type { LocationSource } from '../device';
import { ignore } from '../ignore';
import type { Scope } from '../scope';
import type { ReadinessProblem } from '../state';
import type { Tracker } from './tracker';

const LOOK_EVERY_MS = 15 * SECOND;

const GRAVEST_FIRST: ReadinessProblem[] = [
  'location_blocked',
  'location_denied',
  'approximate_location',
  'location_off',
  'stale_gps',
  'weak_gps',
  'alerts_muted',
  'background_denied',
  'tracking_gap',
  'battery_saver',
  'battery_restricted',
];

const PROMPTABLE: ReadinessProblem[] = ['location_denied', 'approximate_location', 'location_off'];

export const canFix = (problem: ReadinessProblem, hasSettings: boolean): boolean =>
  PROMPTABLE.includes(problem) || (hasSettings && problem !== 'weak_gps');

export type Readiness = ReturnType<typeof createReadiness>;

/** Names what would cost the partner offers. */
export function createReadiness(
  { store, timers, alerts, device }: Scope,
  tracker: Tracker,
  source: () => LocationSource | null,
  onLocationWithheld: () => void,
) {
  let ofPhone: (ReadinessProblem | null)[] = [];
  let stopped = false;
  // The quick settings change these without the app ever leaving the front.
  const look = timers.alarm(() => (device.isInFront() ? void check() : publish()));

  function publish() {
    if (stopped) return;
    const found = [...ofPhone, ...tracker.problems()];
    const readiness = GRAVEST_FIRST.filter((problem) => found.includes(problem));
    if (readiness.join() !== store.getState().readiness.join()) store.setState({ readiness });
    if (tracker.isOnDuty()) look.set(LOOK_EVERY_MS);
  }

  async function check() {
    const location = source();
    if (!location) return;
    const [access, inBackground, muted, battery] = await Promise.all([
      location.problem().catch(() => null),
      location.worksInBackground().catch(() => true),
      alerts.isMuted(),
      device.settings.batteryProblems().catch(() => []),
    ]);
    const isRestored = !access && ofPhone[0];
    ofPhone = [access, inBackground ? null : 'background_denied', muted ? 'alerts_muted' : null, ...battery];
    publish();
    if (stopped) return;
    if (isRestored) await tracker.apply();
    if (access === 'location_denied' || access === 'location_blocked') onLocationWithheld();
  }

  /** Tries the system's prompt first. Once it will no longer appear, only the settings page helps. */
  async function fix(problem: ReadinessProblem) {
    if (problem === 'stale_gps') return tracker.apply();
    if (problem === 'tracking_gap') tracker.forgetGap();
    if (PROMPTABLE.includes(problem)) await source()?.request().catch(ignore);
    if (problem === 'background_denied') await source()?.requestBackground().catch(ignore);
    if (problem === 'alerts_muted') await alerts.prepare();
    await check();
    if (problem === 'tracking_gap' || store.getState().readiness.includes(problem)) {
      await device.settings.open?.(problem).catch(ignore);
    }
  }

  const stopWatching = store.subscribe((state, before) => {
    if (state.position !== before.position || state.partner !== before.partner) publish();
  });

  return {
    check,
    fix,
    stop() {
      stopped = true;
      stopWatching();
      look.clear();
    },
  };
}
