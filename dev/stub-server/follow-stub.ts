import type { Request } from 'express';

import type { Sport } from '@/domain/account/sport';
import type { Grade } from '@/domain/forecast/grade';

import { findUser, requireSpot, StubError, type CoreState } from './core';
import { STUB_SOURCE } from './fixed-forecast';
import type { ForecastState } from './forecast-stub';
import type { FeatureStub } from './handlers';

const FREE_FOLLOW_LIMIT = 3;

export interface FollowState {
  /** The minimum alert grade by spot id, oldest first. All callers share one list. */
  readonly follows: Map<string, Grade | null>;
}

export function createFollowStub(
  core: CoreState,
  { getForecast }: ForecastState,
  countCheckIns: (spotId: string) => number,
): FeatureStub<FollowState> {
  const follows: FollowState['follows'] = new Map();
  const getFollowLimit = (request: Pick<Request, 'headers'>): number | null =>
    findUser(core, request)?.isPro ? null : FREE_FOLLOW_LIMIT;

  return {
    state: { follows },
    handlers: {
      listFollows(request) {
        const followLimit = getFollowLimit(request);
        const forecasts = [...follows.keys()].map((spotId) =>
          getForecast(spotId, request.query.sport as Sport),
        );
        return {
          follows: forecasts.map(({ spot, days, updatedAt }, index) => ({
            spotId: spot.id,
            spot,
            alertMinGrade: follows.get(spot.id) ?? null,
            isLocked: index >= (followLimit ?? Infinity),
            checkInCount: countCheckIns(spot.id),
            updatedAt,
            days,
          })),
          promotedWindows: forecasts[0]?.windows ?? [],
          followLimit,
          source: STUB_SOURCE,
        };
      },
      followSpot(request) {
        const { id } = requireSpot(core, request.params.spotId);
        if (!follows.has(id) && follows.size >= (getFollowLimit(request) ?? Infinity)) {
          throw new StubError(403, 'follow_limit_reached');
        }
        const { alertMinGrade = follows.get(id) ?? null } = request.body;
        follows.set(id, alertMinGrade);
      },
      unfollowSpot({ params }) {
        follows.delete(params.spotId);
      },
    },
  };
}
