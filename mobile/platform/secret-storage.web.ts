import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecretStorage } from '@/services/device';

const KEY = 'session';

/** A browser has no keychain. */
export const secretStorage: SecretStorage = {
  read: () => AsyncStorage.getItem(KEY),
  write: (value) => AsyncStorage.setItem(KEY, value),
  clear: () => AsyncStorage.removeItem(KEY),
};
