import { PING_EVERY_MS } from '@partner/domain/rules/pings';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { i18n, i18nReady } from '@/locales/i18n';
import type { LocationSource, RawFix } from '@/services/device';
import { ignore } from '@/services/ignore';
import type { LocationProblem } from '@/services/state';

const TASK = 'partner-location';

let handle: ((fixes: RawFix[]) => Promise<void>) | undefined;

defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  const fixes = (data?.locations ?? []).map(({ coords, mocked = false, timestamp }) => ({
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    speed: coords.speed,
    mocked,
    timestamp,
  }));
  await handle?.(fixes).catch(ignore);
});

async function problemOf(permission: Location.LocationPermissionResponse): Promise<LocationProblem | null> {
  if (!permission.granted) return permission.canAskAgain ? 'location_denied' : 'location_blocked';
  // An approximate grant still says "granted", and then yields only fixes too poor to keep.
  if (permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced') {
    return 'approximate_location';
  }
  return (await Location.hasServicesEnabledAsync()) ? null : 'location_off';
}

const problem = async () => problemOf(await Location.getForegroundPermissionsAsync());

export const locationSource: LocationSource = {
  problem,

  async request() {
    const missing = await problemOf(await Location.requestForegroundPermissionsAsync());
    if (missing !== 'location_off' || Platform.OS !== 'android') return missing;
    // Shows Android's "Turn on location?" dialog, and rejects on No.
    await Location.enableNetworkProviderAsync().catch(ignore);
    return problem();
  },

  worksInBackground: async () => (await Location.getBackgroundPermissionsAsync()).granted,

  async requestBackground() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async start(cadence) {
    await i18nReady;
    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.High,
      timeInterval: PING_EVERY_MS[cadence],
      // A partner who waits at one spot must go on being heard.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('alerts:trackingTitle'),
        notificationBody: i18n.t(cadence === 'idle' ? 'alerts:trackingIdle' : 'alerts:trackingOnOrder'),
        killServiceOnDestroy: false,
      },
    });
  },

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
  },

  onFixes(handler) {
    handle = handler;
  },
};
