import { defineRoute, type Route } from '../../http/route.ts';
import { acknowledgeAlerts, claimAlerts } from './delivery.ts';
import { deleteAlertDevice, upsertAlertDevice } from './device-queries.ts';
import { updateAlertMinGrade } from './queries.ts';
import {
  acknowledgementListSchema,
  alertDeviceSchema,
  alertGradeSchema,
  alertListSchema,
} from './schemas.ts';

export const alertRoutes: Route[] = [
  defineRoute({
    operationId: 'setAlertGrade',
    summary: "Sets the minimum grade of all the user's follows that have alerts",
    method: 'put',
    path: '/me/alerts/grade',
    access: 'user',
    body: alertGradeSchema,
    handleRequest: ({ database }, { caller, body }) =>
      updateAlertMinGrade(database, caller.user.id, body.alertMinGrade),
  }),
  defineRoute({
    operationId: 'registerAlertDevice',
    summary: 'Lets the device receive alerts until its session ends',
    method: 'put',
    path: '/me/alerts/device',
    access: 'user',
    body: alertDeviceSchema,
    handleRequest: ({ database }, { caller, body }) =>
      upsertAlertDevice(database, caller.sessionId, body.token),
  }),
  defineRoute({
    operationId: 'unregisterAlertDevice',
    summary: "Ends the registration of the session's device, if there is one",
    method: 'delete',
    path: '/me/alerts/device',
    access: 'user',
    handleRequest: ({ database }, { caller }) => deleteAlertDevice(database, caller.sessionId),
  }),
  defineRoute({
    operationId: 'claimAlerts',
    summary: 'Returns the due alerts and reserves them for this device for 30 minutes',
    method: 'post',
    path: '/me/alerts/claims',
    access: 'user',
    response: alertListSchema,
    errors: { 409: ['device_not_registered'] },
    handleRequest: async (dependencies, { caller }) => ({
      alerts: await claimAlerts(dependencies, caller),
    }),
  }),
  defineRoute({
    operationId: 'acknowledgeAlerts',
    summary: 'Records that the device has shown these alerts',
    method: 'post',
    path: '/me/alerts/acknowledgements',
    access: 'user',
    body: acknowledgementListSchema,
    handleRequest: (dependencies, { caller, body }) =>
      acknowledgeAlerts(dependencies, caller.user.id, body.alerts),
  }),
];
