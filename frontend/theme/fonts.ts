import Ionicons from '@expo/vector-icons/Ionicons';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';

import { FONT_FAMILIES } from './tokens';

/** Each font is imported by its own path: the packages' indexes would bundle 7 MB. */
export const FONT_ASSETS = {
  ...Ionicons.font,
  [FONT_FAMILIES.regular]: Poppins_400Regular,
  [FONT_FAMILIES.medium]: Poppins_500Medium,
  [FONT_FAMILIES.semibold]: Poppins_600SemiBold,
  [FONT_FAMILIES.bold]: Poppins_700Bold,
};
