import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { findNearbySpot, openPrompt } from '@/domain/community/wind-prompt';
import type { Position } from '@/domain/map/map-bounds';
import { MINUTE_MS } from '@/domain/time/time';
import { readPositionWithoutDialog } from '@/services/location';
import { promptScheduleStore, savePromptSchedule } from '@/services/reports/prompt-schedule-store';

import { useNowMs } from '../app/use-now-ms';
import { useCurrentCheckIn } from '../community/use-check-in';

export interface PromptSpot {
  id: string;
  name: string;
}

const POSITION_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_POSITION_AGE_MS = 2 * POSITION_REFRESH_INTERVAL_MS;

/** The position stays on the device. */
function useRecentPosition(isEnabled: boolean): Position | null {
  const nowMs = useNowMs();
  const { data = null, dataUpdatedAt } = useQuery({
    queryKey: ['passive-position'],
    queryFn: readPositionWithoutDialog,
    refetchInterval: POSITION_REFRESH_INTERVAL_MS,
    enabled: isEnabled,
  });
  return nowMs - dataUpdatedAt <= MAX_POSITION_AGE_MS ? data : null;
}

/**
 * Returns the spot to ask about while a prompt is open: where the user is checked in, or else the
 * one of `knownSpots` that they are near. With `onlySpotId`, no other spot opens a prompt.
 */
export function useWindPrompt(
  knownSpots: (PromptSpot & Position)[],
  onlySpotId?: string,
): PromptSpot | undefined {
  const nowMs = useNowMs();
  const isFocused = useIsFocused();
  const checkIn = useCurrentCheckIn();
  const { openUntilMs, nextPromptMs } = useStore(promptScheduleStore);
  const isOpen = nowMs < openUntilMs;
  const isDue = nowMs >= nextPromptMs;
  const position = useRecentPosition(isFocused && !checkIn && (isOpen || isDue));

  const nearbySpot = position ? findNearbySpot(knownSpots, position) : undefined;
  const spot = checkIn ? { id: checkIn.spotId, name: checkIn.spotName } : nearbySpot;
  const isAtSpot = spot !== undefined && (onlySpotId === undefined || spot.id === onlySpotId);
  const shouldOpen = isDue && isFocused && isAtSpot;

  useEffect(() => {
    if (shouldOpen) savePromptSchedule(openPrompt(Date.now(), Math.random()));
  }, [shouldOpen]);

  return isOpen && isAtSpot ? spot : undefined;
}
