import { isBatteryOptimizationEnabledAsync, isLowPowerModeEnabledAsync } from 'expo-battery';
import { manufacturer } from 'expo-device';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import type { PhoneSettings } from '@/services/device';
import type { ReadinessProblem } from '@/services/state';
import type { PhoneBrand } from '@/services/types';

/** By manufacturer, which for Redmi and Poco is Xiaomi, and for iQOO is Vivo. */
const STRICT_BRANDS: PhoneBrand[] = ['xiaomi', 'oppo', 'vivo', 'realme'];

/** Everything else is put right on the app's own page in the settings. */
const ANDROID_PAGES: Partial<Record<ReadinessProblem, ActivityAction>> = {
  location_off: ActivityAction.LOCATION_SOURCE_SETTINGS,
  battery_saver: ActivityAction.BATTERY_SAVER_SETTINGS,
  battery_restricted: ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS,
};

export const phoneSettings: PhoneSettings = {
  brand: STRICT_BRANDS.find((brand) => manufacturer?.toLowerCase().includes(brand)) ?? null,

  async batteryProblems() {
    const problems: ReadinessProblem[] = [];
    if (await isLowPowerModeEnabledAsync()) problems.push('battery_saver');
    if (await isBatteryOptimizationEnabledAsync()) problems.push('battery_restricted');
    return problems;
  },

  async open(problem) {
    const page = Platform.OS === 'android' && ANDROID_PAGES[problem];
    // Some makers leave a page out.
    await (page ? startActivityAsync(page).catch(openSettings) : openSettings());
  },
};
