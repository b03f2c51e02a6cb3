import { NationalPark_700Bold } from '@expo-google-fonts/national-park/700Bold';
import { NationalPark_800ExtraBold } from '@expo-google-fonts/national-park/800ExtraBold';

import { FONT_FAMILIES } from './theme';

export const FONT_SOURCES = {
  [FONT_FAMILIES.bold]: NationalPark_700Bold,
  [FONT_FAMILIES.extraBold]: NationalPark_800ExtraBold,
};
