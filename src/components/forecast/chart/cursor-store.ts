import { createStore, useStore, type StoreApi } from 'zustand';

import type { TimeAxis } from '@/domain/forecast/time-axis';
import { getEpochMs, HOUR_MS } from '@/domain/time/time';
import { playSelectionHaptic } from '@/services/haptics';

import { findPeakSlot, type DayForecast, type HourSlot } from '../day-forecast';
import type { ChartLayout } from './chart-layout';

/** Holds the cursor's time outside React, so that only its subscribers render while scrubbing. */
export type CursorStore = StoreApi<number>;

export interface CursorProps {
  layout: ChartLayout;
  cursorStore: CursorStore;
}

/** Starts on the day's peak, or on the current hour when no window of today is still to come. */
export function createCursorStore(day: DayForecast, nowMs: number): CursorStore {
  const isWindowUpcoming = day.featuredWindow && getEpochMs(day.featuredWindow.start) > nowMs;
  const currentSlot = day.slots.find(({ timeMs }) => timeMs <= nowMs && nowMs < timeMs + HOUR_MS);
  const initialSlot = currentSlot && !isWindowUpcoming ? currentSlot : findPeakSlot(day);
  return createStore(() => initialSlot?.timeMs ?? day.axis.startMs);
}

function snapToAxis(timeMs: number, { startMs, endMs }: TimeAxis): number {
  const hourIndex = Math.max(0, Math.round((timeMs - startMs) / HOUR_MS));
  return Math.min(endMs, startMs + hourIndex * HOUR_MS);
}

export function moveCursor({ layout, cursorStore }: CursorProps, timeMs: number): void {
  const snappedMs = snapToAxis(timeMs, layout.day.axis);
  if (snappedMs === cursorStore.getState()) return;
  playSelectionHaptic();
  cursorStore.setState(snappedMs);
}

export function useCursorSlot({ layout: { day }, cursorStore }: CursorProps): HourSlot {
  // A refreshed forecast can have a shorter axis than the one on which the cursor was set.
  const timeMs = snapToAxis(useStore(cursorStore), day.axis);
  return (
    day.slots.find((slot) => slot.timeMs === timeMs) ?? {
      timeMs,
      hour: undefined,
      window: undefined,
    }
  );
}
