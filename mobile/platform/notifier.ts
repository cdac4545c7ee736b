import { formatRupees } from '@partner/domain/rules/money';
import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { formatFor } from '@/locales/format';
import { asLanguage, i18n, i18nReady } from '@/locales/i18n';
import type { Alert, Notifier } from '@/services/device';
import type { Preferences } from '@/services/state';
import { VIBRATION } from './alert-pattern';

const SOUND = 'offer.wav';

// These are local notifications only. The app never asks for a push token.
Notifications.setNotificationHandler({
  // In front the offer fills the screen, so only its sound is wanted.
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android never changes a channel once made, so each choice of settings, and each new sound, needs its own. */
const channelIdOf = ({ alertSound, alertVibration }: Preferences) =>
  `offers-v1${alertSound ? '-sound' : ''}${alertVibration ? '-vibration' : ''}`;

/** Answers with the channel as the partner has since set it in the phone's settings. */
async function ensureChannel(preferences: Preferences) {
  await i18nReady;
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(channelIdOf(preferences), {
    name: i18n.t('alerts:offersChannel'),
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    sound: preferences.alertSound ? SOUND : null,
    enableVibrate: preferences.alertVibration,
    vibrationPattern: preferences.alertVibration ? [0, ...VIBRATION] : null,
  });
}

function wordsOf(alert: Alert): { title: string; body: string } {
  if (alert.kind === 'test') return { title: alert.title, body: alert.body };
  if (alert.kind === 'order') {
    return {
      title: i18n.t('alerts:orderChangedTitle'),
      body: i18n.t('alerts:orderChangedBody', { code: alert.code }),
    };
  }
  const { area, distance } = formatFor(asLanguage(i18n.language));
  return {
    title: i18n.t('alerts:offerTitle', { pay: formatRupees(alert.payout) }),
    body: i18n.t('alerts:offerBody', {
      pickup: area(alert.pickupArea),
      drop: area(alert.dropArea),
      distance: distance(alert.pickupDistanceM),
    }),
  };
}

export const notifier: Notifier = {
  async prepare(preferences) {
    // Android 13 shows its prompt only once the app has a channel.
    await ensureChannel(preferences);
    await Notifications.requestPermissionsAsync();
  },

  async isMuted(preferences) {
    const { granted, ios } = await Notifications.getPermissionsAsync();
    if (!granted || (preferences.alertSound && ios?.allowsSound === false)) return true;
    const channel = await ensureChannel(preferences);
    if (!channel) return false;
    const isSilenced = preferences.alertSound && channel.sound === null;
    return isSilenced || channel.importance < Notifications.AndroidImportance.DEFAULT;
  },

  async ring(alert, preferences) {
    const channel = await ensureChannel(preferences);
    const { alertSound, alertVibration } = preferences;
    await Notifications.scheduleNotificationAsync({
      identifier: alert.kind,
      content: {
        ...wordsOf(alert),
        sound: alertSound && SOUND,
        vibrate: alertVibration ? [0, ...VIBRATION] : undefined,
        priority: Notifications.AndroidNotificationPriority.MAX,
      },
      // On Android a null trigger would use the library's fallback channel, with the default sound.
      trigger: channel && { channelId: channel.id },
    });
    // iOS vibrates only along with a sound.
    if (Platform.OS === 'ios' && alertVibration && !alertSound) Vibration.vibrate();
  },

  dismiss: (kind) => Notifications.dismissNotificationAsync(kind),
};
