import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '@/services/device';

const KEY = 'session';
/** The iOS keychain outlives an uninstall and plain storage does not, so this tells a new install from an old. */
const INSTALL_MARKER = 'installed';
/** The location task must be able to read it while the phone is locked in a pocket. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secretStorage: SecretStorage = {
  read: async () =>
    (await AsyncStorage.getItem(INSTALL_MARKER)) ? SecureStore.getItemAsync(KEY, OPTIONS) : null,

  async write(value) {
    await SecureStore.setItemAsync(KEY, value, OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER, 'yes');
  },

  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
