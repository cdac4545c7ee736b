import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import type { Cadence, RawFix } from '@/services/device';
import { locationSource } from './location-source';
import { notifier } from './notifier';
import { secretStorage } from './secret-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-secure-store', () => {
  let value: string | null = null;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    getItemAsync: async () => value,
    setItemAsync: jest.fn(async (_key: string, next: string) => void (value = next)),
  };
});
jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const notifications = jest.mocked(Notifications);
const [taskName, runTask] = jest.mocked(defineTask).mock.calls[0] ?? [];

beforeEach(async () => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  await i18n.changeLanguage('en');
});

describe('location', () => {
  function grant(permission: object, switchedOn = true) {
    location.requestForegroundPermissionsAsync.mockResolvedValue(permission as never);
    location.getForegroundPermissionsAsync.mockResolvedValue(permission as never);
    location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  }

  it.each([
    [{ granted: true, android: { accuracy: 'fine' } }, null],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate_location'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate_location'],
    [{ granted: false, canAskAgain: true }, 'location_denied'],
    [{ granted: false, canAskAgain: false }, 'location_blocked'],
  ])('reads the grant %j as %s', async (permission, problem) => {
    grant(permission);
    expect(await locationSource.request()).toBe(problem);
  });

  it("offers Android's dialog when the switch is off, and takes either answer", async () => {
    grant({ granted: true }, false);
    location.enableNetworkProviderAsync.mockRejectedValueOnce(new Error('No'));
    expect(await locationSource.request()).toBe('location_off');
    location.enableNetworkProviderAsync.mockImplementationOnce(async () => grant({ granted: true }));
    expect(await locationSource.request()).toBeNull();
  });

  it.each<[Cadence, number]>([
    ['onOrder', 10_000],
    ['idle', 60_000],
  ])(
    'starts the task, defined on import, so that a waiting partner is still heard: %s',
    async (cadence, timeInterval) => {
      await locationSource.start(cadence);
      const [name, options] = location.startLocationUpdatesAsync.mock.lastCall ?? [];
      expect(name).toBe(taskName);
      expect(options).toMatchObject({
        accuracy: Location.Accuracy.High,
        timeInterval,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: 'You are online', killServiceOnDestroy: false },
      });
    },
  );

  it('hands on fixes with the mocked flag, and beats even when the task brings only an error', async () => {
    const heard: RawFix[][] = [];
    locationSource.onFixes(async (fixes) => void heard.push(fixes));
    const coords = { latitude: 25, longitude: 88, accuracy: 12, speed: 3 };
    await runTask?.({ data: { locations: [{ coords, timestamp: 5, mocked: true }] } } as never);
    await runTask?.({ data: null, error: { message: 'No fix' } } as never);
    expect(heard).toEqual([[{ lat: 25, lng: 88, accuracyM: 12, speed: 3, mocked: true, timestamp: 5 }], []]);
  });
});

describe('alerts', () => {
  const LOUD = { alertSound: true, alertVibration: true };
  const OFFER = {
    kind: 'offer',
    payout: 5780,
    pickupArea: 'Mirchak',
    dropArea: 'Gazole',
    pickupDistanceM: 3000,
  } as const;
  /** As on Android, a channel keeps the settings that it was first made with, or that the partner gave it. */
  const channels = new Map<string, object>();

  beforeEach(() => {
    channels.clear();
    notifications.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
    notifications.setNotificationChannelAsync.mockImplementation(async (id, channel) => {
      if (!channels.has(id)) channels.set(id, { id, ...channel });
      return channels.get(id) as never;
    });
  });

  const lastRequest = () => notifications.scheduleNotificationAsync.mock.lastCall?.[0];
  const channelUsed = () => channels.get((lastRequest()?.trigger as { channelId: string }).channelId);

  it('has its channel before it asks for permission', async () => {
    let channelsWhenAsked = 0;
    notifications.requestPermissionsAsync.mockImplementation(
      async () => (channelsWhenAsked = channels.size) as never,
    );
    await notifier.prepare(LOUD);
    expect(channelsWhenAsked).toBe(1);
  });

  it("rings on that channel, in the partner's language, under the name that it dismisses", async () => {
    await i18n.changeLanguage('bn');
    await notifier.ring(OFFER, LOUD);
    expect(channelUsed()).toMatchObject({
      importance: Notifications.AndroidImportance.MAX,
      sound: 'offer.wav',
      enableVibrate: true,
    });
    expect(lastRequest()?.content.title).toContain('₹57.80');
    expect(lastRequest()?.content.body).toMatch(/কিমি/);
    await notifier.dismiss('offer');
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(lastRequest()?.identifier as string);
  });

  it('obeys a change of settings, though Android never changes a channel', async () => {
    await notifier.ring(OFFER, LOUD);
    await notifier.ring(OFFER, { ...LOUD, alertSound: false });
    expect(channelUsed()).toMatchObject({ sound: null, enableVibrate: true });
  });

  it.each([{ importance: Notifications.AndroidImportance.LOW }, { sound: null }])(
    'is muted once the partner sets the channel to %j',
    async (change) => {
      expect(await notifier.isMuted(LOUD)).toBe(false);
      for (const channel of channels.values()) Object.assign(channel, change);
      expect(await notifier.isMuted(LOUD)).toBe(true);
    },
  );

  it('rings at once on iOS, which has no channels', async () => {
    Platform.OS = 'ios';
    await notifier.ring(OFFER, LOUD);
    expect(lastRequest()).toMatchObject({ trigger: null, content: { sound: 'offer.wav' } });
  });
});

describe('the session', () => {
  it('can be read while the phone is locked, and not by a later install', async () => {
    await secretStorage.write('tokens');
    expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall?.[2]).toEqual({
      keychainAccessible: 'after first unlock',
    });
    expect(await secretStorage.read()).toBe('tokens');
    await AsyncStorage.clear();
    expect(await secretStorage.read()).toBeNull();
  });
});
