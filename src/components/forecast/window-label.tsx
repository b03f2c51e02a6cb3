import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradeDots, ON_GRADE_COLORS } from '@/components/ui/content/grade-badge';
import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { getOutlineStyle } from '@/components/ui/surface-styles';
import { RADII, SPACING } from '@/constants/theme';
import type { Grade } from '@/domain/forecast/grade';
import { getEpochMs } from '@/domain/time/time';
import { useTheme } from '@/hooks/ui/use-theme';

import type { SessionWindow } from './forecast-types';

export const WINDOW_LABEL_HEIGHT = 22;
const CAPITAL_LETTER_WIDTH = 9.2;

export function getWindowLabelKey({
  isSafe,
  grade,
}: SessionWindow): `ui.grades.${Grade}` | 'ui.answers.unsafe' {
  return isSafe ? `ui.grades.${grade}` : 'ui.answers.unsafe';
}

interface WindowLabelProps {
  window: SessionWindow;
  getX: (timeMs: number) => number;
  top: number;
}

/** Spans a window on a time axis. A symbol replaces a word that does not fit. */
export function WindowLabel({ window, getX, top }: WindowLabelProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { grade, isSafe } = window;
  const left = getX(getEpochMs(window.start));
  const width = getX(getEpochMs(window.end)) - left;
  const text = t(getWindowLabelKey(window));
  const symbol = isSafe ? (
    <GradeDots grade={grade} isCompact />
  ) : (
    <Icon icon={TriangleAlert} size={14} />
  );

  return (
    <View
      style={[
        styles.label,
        getOutlineStyle(colors),
        { left, top, width, backgroundColor: isSafe ? colors[grade] : colors.warningSurface },
      ]}
    >
      {width < text.length * CAPITAL_LETTER_WIDTH + SPACING.xxs ? (
        symbol
      ) : (
        <Text
          variant="caption"
          color={isSafe ? ON_GRADE_COLORS[grade] : 'text'}
          allowFontScaling={false}
          style={styles.text}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    height: WINDOW_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.label,
  },
  text: { fontWeight: '700', textTransform: 'uppercase' },
});
