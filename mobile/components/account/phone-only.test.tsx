import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';
import { pickPhoto, recoverPhoto } from '@/services/photos/pick-photo';
import '@/locales/i18n';
import { DatePickerButton } from './DatePickerButton';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));
jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('@/components/ui/Sheet', () => ({}));
jest.mock('expo-image-picker', () => ({
  CameraType: { front: 'front', back: 'back' },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

// A saved file's name holds its size in pixels and its quality, and its bytes grow with both.
jest.mock('expo-image-manipulator', () => {
  const manipulate = () => {
    let [width, height] = [3000, 4000];
    return {
      resize: (size: { height: number }) => ([width, height] = [(size.height * width) / height, size.height]),
      release() {},
      renderAsync: async () => ({
        width,
        height,
        release() {},
        saveAsync: async ({ compress }: { compress: number }) => ({ uri: `${width}*${height}*${compress}` }),
      }),
    };
  };
  return { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
});
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({
    bytes: async () =>
      new Uint8Array(
        uri === 'shot.heic' ? 9 : uri.split('*').reduce((size, factor) => size * Number(factor), 0.5),
      ),
  })),
}));

const camera = jest.mocked(picker);
const SHOT = {
  canceled: false,
  assets: [{ uri: 'shot.heic', width: 3000, height: 4000 }],
} as picker.ImagePickerResult;
const allowCamera = (granted: boolean) =>
  camera.requestCameraPermissionsAsync.mockResolvedValue({ granted } as picker.CameraPermissionResponse);

beforeEach(() => {
  jest.clearAllMocks();
  allowCamera(true);
});

describe('the camera', () => {
  it('steps a photo down until the saved file fits in 1 MB', async () => {
    camera.launchCameraAsync.mockResolvedValue(SHOT);
    expect(await pickPhoto('front_camera', 'a selfie')).toEqual({ status: 'picked', uri: '1200*1600*0.65' });
    expect(camera.launchCameraAsync).toHaveBeenCalledWith({ cameraType: 'front' });
    expect(await recoverPhoto('a selfie')).toBeNull();
  });

  it('is not opened without permission', async () => {
    allowCamera(false);
    expect(await pickPhoto('camera', 'a licence')).toEqual({ status: 'camera_denied' });
    expect(camera.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('gives a photo taken while Android killed the app to its own purpose, once', async () => {
    await new Promise<void>((opened) => {
      camera.launchCameraAsync.mockImplementation(() => new Promise(() => opened()));
      void pickPhoto('camera', 'a licence');
    });
    camera.getPendingResultAsync.mockResolvedValue(SHOT);
    const recovered = [
      await recoverPhoto('b licence'),
      await recoverPhoto('a licence'),
      await recoverPhoto('a licence'),
    ];
    expect(recovered).toEqual([null, '1200*1600*0.65', null]);
  });
});

it("opens Android's date picker on the typed day, and takes the picked one in the phone's own zone", () => {
  const onPick = jest.fn();
  render(<DatePickerButton text="১২/৪/১৯৯৫" onPick={onPick} />);
  fireEvent.press(screen.getByRole('button'));
  const [dialog] = jest.mocked(DateTimePickerAndroid.open).mock.calls[0] ?? [];
  expect(dialog?.value).toEqual(new Date(1995, 3, 12));
  for (const hour of [0, 23])
    dialog?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date(1996, 1, 29, hour));
  expect(onPick.mock.calls).toEqual([['1996-02-29'], ['1996-02-29']]);
});
