import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { useId, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { OPACITIES, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTabBarOffset } from '@/hooks/ui/use-bottom-clearance';
import { useTheme } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { getOutlineStyle } from '../surface-styles';
import { Column } from './column';

const SCRIM_FADE_HEIGHT = 16;
const MAX_LABEL_FONT_SCALE = 1.15;
const LABEL_CHARACTER_WIDTH = 6;

type TabRoute = BottomTabBarProps['state']['routes'][number];

/** Builds the `tabBarIcon` option of a tab. */
export function createTabIcon(icon: LucideIcon): (state: { focused: boolean }) => ReactNode {
  return function TabIcon({ focused }) {
    return <Icon icon={icon} size={22} color={focused ? 'onAccent' : 'onTabBar'} />;
  };
}

/** Tabs have equal widths while the longest title fits, and otherwise follow their titles. */
function useHasEqualTabs(titles: string[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const tabWidth = (width - 2 * (SPACING.gutter + SIZES.outline + SPACING.xs)) / titles.length;
  const characterWidth = LABEL_CHARACTER_WIDTH * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  return titles.every((title) => title.length * characterWidth + 2 * SPACING.xs <= tabWidth);
}

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const { colors } = useTheme();
  const bottomOffset = useTabBarOffset();
  const hasEqualTabs = useHasEqualTabs(
    Object.values(descriptors).map(({ options }) => options.title ?? ''),
  );
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  function selectTab(route: TabRoute, isSelected: boolean): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (isSelected || event.defaultPrevented) return;
    playSelectionHaptic();
    navigation.navigate(route.name, route.params);
  }

  if (isKeyboardVisible) return null;

  return (
    <View style={[styles.overlay, { paddingBottom: bottomOffset }]}>
      <Scrim height={bottomOffset + SIZES.tabBar + SPACING.xl} />
      <Column>
        <View
          role="tablist"
          style={[styles.bar, getOutlineStyle(colors), { backgroundColor: colors.tabBar }]}
        >
          {state.routes.map((route, index) => {
            const options = descriptors[route.key]?.options;
            const isSelected = index === state.index;
            const color = isSelected ? 'onAccent' : 'onTabBar';

            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-selected={isSelected}
                onPress={() => {
                  selectTab(route, isSelected);
                }}
                style={({ pressed }) => [
                  styles.tab,
                  hasEqualTabs && styles.equalTab,
                  { backgroundColor: isSelected ? colors.accent : colors.tabBar },
                  pressed && styles.pressed,
                ]}
              >
                {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: 22 })}
                <Text
                  variant="caption"
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                >
                  {options?.title}
                </Text>
              </Pressable>
            );
          })}
        </View>
      </Column>
    </View>
  );
}

/** Fades out the content that scrolls behind the bar. */
function Scrim({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={[styles.overlay, styles.scrim]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.page} stopOpacity={0} />
            <Stop offset={SCRIM_FADE_HEIGHT / height} stopColor={colors.page} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  scrim: { pointerEvents: 'none' },
  bar: {
    height: SIZES.tabBar,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.capsule,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.capsule,
  },
  equalTab: { flexBasis: 0 },
  pressed: { opacity: OPACITIES.pressed },
});
