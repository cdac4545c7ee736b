import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { compressPhoto } from './compress-photo';

export type PhotoSource = 'camera' | 'front_camera' | 'gallery';

export type Picked = { status: 'picked'; uri: string } | { status: 'cancelled' | 'camera_denied' };

/** Says whose photo the open picker is taking and for what, because Android may kill the app meanwhile. */
const OPEN_PICKER = 'photo-picker-purpose';

export async function pickPhoto(source: PhotoSource, purpose: string): Promise<Picked> {
  if (source !== 'gallery' && !(await requestCameraPermissionsAsync()).granted)
    return { status: 'camera_denied' };
  await AsyncStorage.setItem(OPEN_PICKER, purpose);
  const cameraType = source === 'front_camera' ? CameraType.front : CameraType.back;
  const picker = source === 'gallery' ? launchImageLibraryAsync() : launchCameraAsync({ cameraType });
  const [asset] = (await picker.finally(() => AsyncStorage.removeItem(OPEN_PICKER))).assets ?? [];
  return asset ? { status: 'picked', uri: await compressPhoto(asset.uri) } : { status: 'cancelled' };
}

/** The photo that was taken for this purpose while Android had killed the app, if there is one. */
export async function recoverPhoto(purpose: string): Promise<string | null> {
  if ((await AsyncStorage.getItem(OPEN_PICKER)) !== purpose) return null;
  await AsyncStorage.removeItem(OPEN_PICKER);
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : null;
  return asset ? compressPhoto(asset.uri) : null;
}
