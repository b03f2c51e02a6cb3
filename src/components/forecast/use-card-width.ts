import { useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

/** The inner width of a card in the page's column. Charts use it to draw on the first frame. */
export function useCardWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, SIZES.maxContentWidth) - 2 * (SPACING.gutter + SIZES.outline);
}
