import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import { HOUR_MS } from '@/domain/time/time';
import { useFormatters } from '@/hooks/app/use-formatters';

import { moveCursor, useCursorSlot, type CursorProps } from './cursor-store';
import { useSlotTexts } from './use-slot-texts';

const SLIDER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Presents the whole chart to screen readers as one control that steps through the hours. */
export function ChartSlider({
  children,
  ...cursorProps
}: CursorProps & { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatWind, formatDirection } = useFormatters();
  const slot = useCursorSlot(cursorProps);
  const { time, status, temperature, tide } = useSlotTexts(slot, cursorProps.layout.timeZone);
  const { hour } = slot;
  const dirDeg = hour?.dirDeg ?? null;
  const wind =
    hour &&
    t('forecast.chart.spokenWind', {
      wind: formatWind(hour.adjWindKt),
      gusts: formatWind(hour.gustKt),
    });
  const direction =
    dirDeg !== null && t('forecast.chart.spokenDirection', { direction: formatDirection(dirDeg) });

  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    moveCursor(
      cursorProps,
      slot.timeMs + (nativeEvent.actionName === 'increment' ? HOUR_MS : -HOUR_MS),
    );
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('forecast.chart.label')}
      aria-valuetext={[time, wind, direction, temperature, tide, status].filter(Boolean).join(', ')}
      accessibilityActions={SLIDER_ACTIONS}
      onAccessibilityAction={handleAction}
    >
      {children}
    </View>
  );
}
