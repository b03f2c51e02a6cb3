import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getOccupancy } from './occupancy.ts';
import {
  checkInRequestSchema,
  checkInSchema,
  currentCheckInSchema,
  occupancySchema,
} from './schemas.ts';
import { checkInUser, checkOutUser, getCurrentCheckIn } from './service.ts';

export const checkInRoutes: Route[] = [
  defineRoute({
    operationId: 'getOccupancy',
    summary: 'Returns the number of users who are checked in at a spot',
    method: 'get',
    path: '/spots/{id}/occupancy',
    access: 'public',
    params: idParamsSchema,
    response: occupancySchema,
    handleRequest: (dependencies, { params }) => getOccupancy(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'getCheckIn',
    summary: "Returns the user's current check-in",
    method: 'get',
    path: '/me/check-in',
    access: 'user',
    response: currentCheckInSchema,
    handleRequest: async (dependencies, { caller }) => ({
      checkIn: await getCurrentCheckIn(dependencies, caller.user.id),
    }),
  }),
  defineRoute({
    operationId: 'startCheckIn',
    summary: 'Checks the user in for 4 hours and ends their previous check-in',
    method: 'put',
    path: '/me/check-in',
    access: 'user',
    body: checkInRequestSchema,
    response: checkInSchema,
    handleRequest: (dependencies, { caller, body }) =>
      checkInUser(dependencies, caller.user.id, body),
  }),
  defineRoute({
    operationId: 'endCheckIn',
    summary: "Ends the user's check-in, if there is one",
    method: 'delete',
    path: '/me/check-in',
    access: 'user',
    handleRequest: (dependencies, { caller }) => checkOutUser(dependencies, caller.user.id),
  }),
];
