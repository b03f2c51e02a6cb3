import { useWindowDimensions } from 'react-native';

import { STACKED_FONT_SCALE } from '@/constants/theme';

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
}
