import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { fonts } from './index';

/** Each weight comes by its own path, because the package's index would bundle all nine. */
export const fontFiles = {
  [fonts.regular]: NotoSansBengali_400Regular,
  [fonts.semibold]: NotoSansBengali_600SemiBold,
  [fonts.bold]: NotoSansBengali_700Bold,
  ...Ionicons.font,
};
