import type { ExpoConfig } from 'expo/config';

const API_URL = process.env.API_URL || undefined;
const APP_ID = process.env.APP_ID || 'org.malda.partner';
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const PASSKEY_DOMAIN = process.env.PASSKEY_DOMAIN || undefined;

// Release builds of Android and iOS refuse plain HTTP, so such a build could never sign anyone in.
if (process.env.RELEASE && !API_URL?.startsWith('https://')) {
  throw new Error('A release build needs API_URL set to the https:// address of the service.');
}

const GREEN = '#2E7D32';
const LOCATION_USE =
  'While you are online, your location finds orders near you and shows the customer where their order is.';

const config: ExpoConfig = {
  name: 'Partner Earnings',
  slug: 'partner-earnings',
  scheme: 'partnerearnings',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GREEN },
    // A restored queue would replay another phone's steps.
    allowBackup: false,
    // The location task's jobs are persisted, which Android refuses by crashing without the boot permission.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'VIBRATE', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.RECORD_AUDIO'],
  },
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: PASSKEY_DOMAIN ? [`webcredentials:${PASSKEY_DOMAIN}`] : undefined,
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  plugins: [
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        motionUsagePermission: false,
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysPermission: LOCATION_USE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USE,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: GREEN, sounds: ['./assets/sounds/offer.wav'] },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera photographs your documents and anything you want to show support.',
        photosPermission: 'Choose a photo of a document, or one to send to support.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#FFFFFF' }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
  ],
  extra: {
    apiUrl: API_URL,
    // Android's map crashes natively without its key. iOS needs none.
    nativeMap: Boolean(GOOGLE_MAPS_ANDROID_KEY),
    passkeyDomain: PASSKEY_DOMAIN,
  },
};

export default config;
