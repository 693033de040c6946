import Ionicons from '@expo/vector-icons/Ionicons';
import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: NotoSansBengali_400Regular,
  [FONT_FAMILIES.semibold]: NotoSansBengali_600SemiBold,
  [FONT_FAMILIES.bold]: NotoSansBengali_700Bold,
  [FONT_FAMILIES.arabic]: AmiriQuran_400Regular,
  ...Ionicons.font,
};
