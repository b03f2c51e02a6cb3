import { randomUUID } from 'node:crypto';

import type { Sport } from '@/domain/account/sport';
import { HOUR_MS } from '@/domain/time/time';
import type { ApiSchemas } from '@/services/api/api-client';

import { requireSpot, requireUser, type CoreState } from './core';
import type { EventState } from './event-stub';
import type { FeatureStub } from './handlers';

type CheckIn = ApiSchemas['CheckIn'];

export interface CheckInState {
  readonly checkInUser: (userId: string, spotId: string, sport: Sport) => CheckIn;
  readonly countCheckIns: (spotId: string) => number;
}

export function createCheckInStub(
  core: CoreState,
  { publishEvent }: EventState,
): FeatureStub<CheckInState> {
  const checkInsByUserId = new Map<string, CheckIn>();
  let revision = 0;

  function getOccupancy(spotId: string): ApiSchemas['Occupancy'] {
    const checkIns = [...checkInsByUserId.values()].filter((checkIn) => checkIn.spotId === spotId);
    const countsBySport = { windsurf: 0, kitesurf: 0, wingfoil: 0 };
    for (const { sport } of checkIns) countsBySport[sport]++;
    return { spotId, checkInCount: checkIns.length, countsBySport, revision };
  }

  function publishOccupancy(spotId: string): void {
    revision++;
    publishEvent({ type: 'occupancy', ...getOccupancy(spotId) });
  }

  function checkOutUser(userId: string): void {
    const checkIn = checkInsByUserId.get(userId);
    checkInsByUserId.delete(userId);
    if (checkIn) publishOccupancy(checkIn.spotId);
  }

  function checkInUser(userId: string, spotId: string, sport: Sport): CheckIn {
    const checkIn = {
      id: randomUUID(),
      spotId,
      spotName: requireSpot(core, spotId).name,
      sport,
      startedAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + 4 * HOUR_MS).toISOString(),
    };
    checkOutUser(userId);
    checkInsByUserId.set(userId, checkIn);
    publishOccupancy(spotId);
    return checkIn;
  }

  return {
    state: { checkInUser, countCheckIns: (spotId) => getOccupancy(spotId).checkInCount },
    handlers: {
      getOccupancy: ({ params }) => getOccupancy(requireSpot(core, params.id).id),
      getCheckIn: (request) => ({
        checkIn: checkInsByUserId.get(requireUser(core, request).id) ?? null,
      }),
      startCheckIn: (request) =>
        checkInUser(requireUser(core, request).id, request.body.spotId, request.body.sport),
      endCheckIn(request) {
        checkOutUser(requireUser(core, request).id);
      },
    },
  };
}
