import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

/** The iOS home indicator fills only the lower part of its inset; Android's buttons fill all of it. */
const INSET_OVERLAP = Platform.OS === 'ios' ? 12 : 0;

/** Distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - INSET_OVERLAP, SPACING.gutter);
}

/** Bottom padding that keeps content clear of the home bar and, inside tabs, of the tab bar. */
export function useBottomClearance(): number {
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  const tabBarOffset = useTabBarOffset();
  const insets = useSafeAreaInsets();

  return SPACING.xxl + (isInsideTabs ? tabBarOffset + SIZES.tabBar : insets.bottom);
}
