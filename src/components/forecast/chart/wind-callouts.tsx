import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { RADII, SPACING } from '@/constants/theme';
import { isOnAxis } from '@/domain/forecast/time-axis';
import { getEpochMs } from '@/domain/time/time';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useTheme } from '@/hooks/ui/use-theme';

import {
  CHART_ROWS,
  clampLabelX,
  PLOT_LEFT,
  STRONG_GUST_KT,
  type ChartLayout,
} from './chart-layout';
import { getCenteredStyle } from './plot-label';

const CALLOUT_BOX = { width: 68, height: 16 };
const POINTER_BOX = { width: 8, height: 8 };

export function WindCallouts({ layout }: { layout: ChartLayout }): ReactNode {
  return (
    <>
      <GustCallout layout={layout} />
      <CurrentTimeCallout layout={layout} />
    </>
  );
}

function GustCallout({ layout }: { layout: ChartLayout }): ReactNode {
  const { t } = useTranslation();
  const { formatWindValue } = useFormatters();
  const [peakHour] = layout.day.slots
    .flatMap(({ hour }) => hour ?? [])
    .sort((a, b) => b.gustKt - a.gustKt);
  if (!peakHour || peakHour.gustKt <= STRONG_GUST_KT) return null;

  const x = Math.max(layout.getX(getEpochMs(peakHour.time)), PLOT_LEFT + CALLOUT_BOX.width / 2);
  const y = layout.getY(peakHour.gustKt) - 13;
  return (
    <Callout
      x={clampLabelX(x, CALLOUT_BOX.width, layout)}
      y={y}
      color="warning"
      text={`${t('forecast.metrics.gusts')} ${formatWindValue(peakHour.gustKt)}`}
    />
  );
}

function CurrentTimeCallout({ layout: { day, getX } }: { layout: ChartLayout }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  if (!isOnAxis(nowMs, day.axis)) return null;

  return (
    <>
      <Callout
        x={getX(nowMs)}
        y={CHART_ROWS.plotBottom - 18}
        color="text"
        text={t('forecast.chart.now')}
      />
      <View
        style={[
          getCenteredStyle(getX(nowMs), CHART_ROWS.plotBottom - 5, POINTER_BOX),
          styles.pointer,
        ]}
      >
        <Icon icon={Triangle} size={POINTER_BOX.width} isFilled />
      </View>
    </>
  );
}

interface CalloutProps {
  x: number;
  y: number;
  text: string;
  color: 'text' | 'warning';
}

/** Has its own background, so that it is legible on every fill of the plot. */
function Callout({ x, y, text, color }: CalloutProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={getCenteredStyle(x, y, CALLOUT_BOX)}>
      <View style={[styles.callout, { backgroundColor: colors.card }]}>
        <Text variant="caption" color={color} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: SPACING.xs, paddingVertical: 1, borderRadius: RADII.label },
  pointer: { transform: [{ rotate: '180deg' }] },
});
