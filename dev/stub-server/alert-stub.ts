import { randomUUID } from 'node:crypto';

import type { ApiSchemas } from '@/services/api/api-client';

import { type CoreState, requireUser, StubError } from './core';
import type { FollowState } from './follow-stub';
import type { FeatureStub } from './handlers';
import { STUB_SPOTS } from './spots';

type Alert = ApiSchemas['Alert'];

export interface AlertState {
  /** Every claim returns these until they are acknowledged. All callers share one list. */
  readonly dueAlerts: Alert[];
  readonly deviceTokensByUserId: Map<string, string>;
}

/** A great window at Torbole from 13:00 to 17:00. */
export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const { id, name, timeZone } = STUB_SPOTS.torbole;
  const { date = '2027-07-15' } = overrides;
  return {
    id: randomUUID(),
    spotId: id,
    spotName: name,
    timeZone,
    date,
    start: `${date}T11:00:00.000Z`,
    end: `${date}T15:00:00.000Z`,
    grade: 'great',
    minWindKt: 18,
    maxWindKt: 22,
    maxGustKt: 29,
    sport: 'windsurf',
    windUnit: 'kt',
    language: 'en',
    ...overrides,
  };
}

export function createAlertStub(
  core: CoreState,
  { follows }: FollowState,
): FeatureStub<AlertState> {
  const dueAlerts: Alert[] = [];
  const deviceTokensByUserId = new Map<string, string>();

  return {
    state: { dueAlerts, deviceTokensByUserId },
    handlers: {
      setAlertGrade(request) {
        requireUser(core, request);
        for (const [spotId, grade] of follows) {
          if (grade) follows.set(spotId, request.body.alertMinGrade);
        }
      },
      registerAlertDevice(request) {
        deviceTokensByUserId.set(requireUser(core, request).id, request.body.token);
      },
      unregisterAlertDevice(request) {
        deviceTokensByUserId.delete(requireUser(core, request).id);
      },
      claimAlerts(request) {
        if (!deviceTokensByUserId.has(requireUser(core, request).id)) {
          throw new StubError(409, 'device_not_registered');
        }
        return { alerts: dueAlerts };
      },
      acknowledgeAlerts(request) {
        requireUser(core, request);
        for (const { id, grade } of request.body.alerts) {
          const index = dueAlerts.findIndex((alert) => alert.id === id && alert.grade === grade);
          if (index >= 0) dueAlerts.splice(index, 1);
        }
      },
    },
  };
}
