import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useTheme } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import type { DayForecast } from '../day-forecast';
import { useDayTexts } from './use-day-texts';
import { WindowStrip } from './window-strip';

const SKY_GLYPHS = {
  clear: Sun,
  partly_cloudy: CloudSun,
  cloudy: Cloud,
  rain: CloudRain,
  thunderstorm: CloudLightning,
};

const CONFIDENCE_FILL_WIDTHS = { high: '100%', medium: '50%', low: 0 } as const;

interface DayListRowProps {
  day: DayForecast;
  timeZone: string;
  isSelected: boolean;
  onSelectDate: (date: string) => void;
}

export function DayListRow({
  day,
  timeZone,
  isSelected,
  onSelectDate,
}: DayListRowProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatShortTemp } = useFormatters();
  const isLargeText = useIsLargeText();
  const texts = useDayTexts(day, timeZone);
  const hasWindows = day.windows.length > 0;

  function selectDay(): void {
    playSelectionHaptic();
    onSelectDate(day.date);
  }

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={texts.accessibilityLabel}
      onPress={selectDay}
      style={({ pressed }) => [
        styles.row,
        isSelected && { backgroundColor: colors.page },
        pressed && { backgroundColor: colors.inset },
      ]}
    >
      {isSelected && <View style={[styles.selectionMark, { backgroundColor: colors.accent }]} />}
      <View style={styles.line}>
        <View style={styles.group}>
          <Text variant="subheading" style={styles.dayName}>
            {texts.name}
          </Text>
          {day.sky && <Icon icon={SKY_GLYPHS[day.sky]} size={18} color="textSecondary" />}
          {day.maxTempC !== null && (
            <Text variant="note" color="textSecondary">
              {formatShortTemp(day.maxTempC)}
            </Text>
          )}
        </View>
        <Text
          variant={hasWindows ? 'strong' : 'body'}
          color={hasWindows ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {texts.hours}
        </Text>
      </View>
      <WindowStrip axis={day.axis} windows={day.windows} />
      <View style={!isLargeText && styles.footer}>
        <View style={!isLargeText && styles.notes}>
          <Text variant="note" color="textSecondary" style={styles.text}>
            {texts.wind}
          </Text>
          {texts.warnings !== '' && (
            <View style={styles.group}>
              <Icon icon={TriangleAlert} size={14} color="warning" />
              <Text variant="noteStrong" color="warning" style={styles.text}>
                {texts.warnings}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.group}>
          <View style={[styles.confidenceDot, { borderColor: colors.textSecondary }]}>
            <View
              style={{
                width: CONFIDENCE_FILL_WIDTHS[day.confidence],
                backgroundColor: colors.textSecondary,
              }}
            />
          </View>
          <Text variant="note" color="textSecondary">
            {t(`forecast.confidence.${day.confidence}`)}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.lg },
  selectionMark: { position: 'absolute', top: 0, bottom: 0, left: 0, width: SPACING.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  footer: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  notes: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  confidenceDot: {
    width: 12,
    height: 12,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: SIZES.outline,
    borderRadius: RADII.capsule,
  },
  group: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dayName: { minWidth: 90 },
  text: { flexShrink: 1 },
});
