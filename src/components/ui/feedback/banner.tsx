import type { LucideIcon } from 'lucide-react-native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon } from '../content/icon';
import { RangeText } from '../content/range-text';
import { Text } from '../content/text';
import { TextLink } from '../controls/text-link';
import { Spinner } from './spinner';

const DARK_TONE = {
  fill: 'tabBar',
  border: 'tabBar',
  iconFill: 'tabBar',
  iconColor: 'onTabBar',
  text: 'onTabBar',
  link: 'accent',
} as const;

const TONES = {
  offline: { ...DARK_TONE, icon: WifiOff },
  slowDown: { ...DARK_TONE, icon: Hourglass },
  info: {
    fill: 'inset',
    border: 'separator',
    iconFill: 'inset',
    iconColor: 'text',
    text: 'text',
    link: 'link',
    icon: Info,
  },
  warning: {
    fill: 'warningSurface',
    border: 'warning',
    iconFill: 'warning',
    iconColor: 'onWarning',
    text: 'text',
    link: 'link',
    icon: TriangleAlert,
  },
} as const;

interface BannerProps {
  tone: keyof typeof TONES;
  title: string;
  /** Beside the title when both fit on a line, otherwise under it. */
  detail?: string;
  icon?: LucideIcon;
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
  /** Makes screen readers speak the banner. For the result of something that the user did. */
  isAnnounced?: boolean;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  title,
  detail,
  icon,
  isBusy = false,
  isAnnounced = false,
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const toneStyle = TONES[tone];
  const isWarning = tone === 'warning';
  useAnnouncement(isAnnounced ? [title, detail].filter(Boolean).join('. ') : null);

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[toneStyle.fill], borderColor: colors[toneStyle.border] },
      ]}
    >
      <View
        style={[
          styles.icon,
          isWarning && styles.warningIcon,
          { backgroundColor: colors[toneStyle.iconFill] },
        ]}
      >
        {isBusy ? (
          <Spinner color={toneStyle.iconColor} />
        ) : (
          <Icon icon={icon ?? toneStyle.icon} color={toneStyle.iconColor} />
        )}
      </View>
      <View style={styles.body}>
        <View
          accessible
          role={isWarning ? 'alert' : 'status'}
          style={[styles.texts, !isWarning && styles.inlineTexts]}
        >
          <RangeText variant="strong" color={toneStyle.text} text={title} />
          {detail !== undefined && (
            <Text variant="note" color={toneStyle.text} style={styles.text}>
              {detail}
            </Text>
          )}
        </View>
        {action && <TextLink isSmall color={toneStyle.link} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    borderRadius: RADII.card,
    borderWidth: SIZES.outline,
    overflow: 'hidden',
  },
  icon: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  warningIcon: { marginRight: SPACING.xl },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xl,
    paddingRight: SPACING.xl,
  },
  texts: { flexGrow: 1, flexBasis: 116, paddingVertical: SPACING.md },
  inlineTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
  },
  text: { maxWidth: '100%' },
});
