import { PING_EVERY_MS } from '@partner/domain/rules/pings';
import type { LocationSource, RawFix } from '@/services/device';

// This uses the browser directly: expo-location's web watcher reports no errors, and can confuse its watch ids.
const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const PROMPT_FIX_WITHIN_MS = 2000;

let handle: ((fixes: RawFix[]) => Promise<void>) | undefined;
let latest: GeolocationCoordinates | null = null;
let watch: number | undefined;
let timer: ReturnType<typeof setInterval> | undefined;
let promptAccepted = false;

/** A browser reports only changes, so a watch that has not failed means that the position still holds. */
function report() {
  if (!latest || document.hidden) return;
  const { latitude: lat, longitude: lng, accuracy: accuracyM, speed } = latest;
  void handle?.([{ lat, lng, accuracyM, speed, mocked: false, timestamp: Date.now() }]);
}

async function problem() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return 'location_blocked';
  // Safari goes on saying "prompt" after the visitor has agreed.
  return state === 'granted' || promptAccepted ? null : 'location_denied';
}

async function stop() {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  clearInterval(timer);
  watch = undefined;
  latest = null;
}

export const locationSource: LocationSource = {
  problem,
  stop,

  async request() {
    if ((await problem()) !== 'location_denied') return problem();
    promptAccepted = await new Promise<boolean>((resolve) =>
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        (error) => resolve(error.code !== error.PERMISSION_DENIED),
        { timeout: PROMPT_FIX_WITHIN_MS },
      ),
    );
    return problem();
  },

  worksInBackground: async () => false,
  requestBackground: async () => undefined,

  async start(cadence) {
    if (await problem()) return stop();
    clearInterval(timer);
    timer = setInterval(report, PING_EVERY_MS[cadence]);
    report();
    watch ??= navigator.geolocation.watchPosition(
      ({ coords }) => {
        latest = coords;
        report();
      },
      (error) => {
        latest = null;
        if (error.code === error.PERMISSION_DENIED) void stop();
      },
      OPTIONS,
    );
  },

  onFixes(handler) {
    handle = handler;
  },
};
