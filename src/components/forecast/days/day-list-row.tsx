import Circle from 'lucide-react-native/icons/circle';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Contrast from 'lucide-react-native/icons/contrast';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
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

const CONFIDENCE_GLYPHS = {
  high: { icon: Circle, isFilled: true },
  medium: { icon: Contrast },
  low: { icon: Circle },
};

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
      <View style={styles.line}>
        <Text variant="note" color="textSecondary" style={styles.text}>
          {texts.wind}
        </Text>
        <View style={styles.group}>
          <Icon size={14} color="textSecondary" {...CONFIDENCE_GLYPHS[day.confidence]} />
          <Text variant="note" color="textSecondary">
            {t(`forecast.confidence.${day.confidence}`)}
          </Text>
        </View>
      </View>
      {texts.warnings !== '' && (
        <View style={styles.group}>
          <Icon icon={TriangleAlert} size={14} color="warning" />
          <Text variant="noteStrong" color="warning" style={styles.text}>
            {texts.warnings}
          </Text>
        </View>
      )}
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
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dayName: { minWidth: 90 },
  text: { flexShrink: 1 },
});
