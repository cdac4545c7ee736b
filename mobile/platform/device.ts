import AsyncStorage from '@react-native-async-storage/async-storage';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { sendByFetch } from '@/services/api/fetch-sender';
import type { Device } from '@/services/device';
import { connectSocket } from '@/services/realtime/socket-link';
import { locationSource } from './location-source';
import { newId } from './new-id';
import { notifier } from './notifier';
import { origin } from './origin';
import { phoneSettings } from './phone-settings';
import { photoStorage } from './photo-storage';
import { secretStorage } from './secret-storage';
import { upload } from './upload';

export const device: Device = {
  time: {
    wall: () => Date.now(),
    steady: () => performance.now(),
    after(ms, run) {
      const timer = setTimeout(run, ms);
      return () => clearTimeout(timer);
    },
  },
  newId,
  storage: AsyncStorage,
  secrets: secretStorage,
  photos: photoStorage,
  network: {
    origin,
    send: sendByFetch,
    upload,
    connect: (token, listener) => connectSocket(origin, token, listener),
    onChange: (handler) => void addNetworkStateListener(({ isConnected }) => handler(isConnected !== false)),
  },
  location: locationSource,
  notifier,
  settings: phoneSettings,
  isInFront: () => AppState.currentState === 'active',
  onFront: (handler) => void AppState.addEventListener('change', (state) => state === 'active' && handler()),
};
