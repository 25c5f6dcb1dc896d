import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { PlusJakartaSans_300Light } from '@expo-google-fonts/plus-jakarta-sans/300Light';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import type { FontSource } from 'expo-font';

import { fontFamily } from '../tokens/typography';

export const fontAssets: Record<string, FontSource> = {
  [fontFamily.light]: PlusJakartaSans_300Light,
  [fontFamily.regular]: PlusJakartaSans_400Regular,
  [fontFamily.semibold]: PlusJakartaSans_600SemiBold,
  [fontFamily.bold]: PlusJakartaSans_700Bold,
  ...MaterialIcons.font,
};
