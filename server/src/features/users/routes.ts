import { defineRoute, type Route } from '../../http/route.ts';
import { profileChangesSchema, userProfileSchema } from './schemas.ts';
import { deleteCallerData, updateProfile } from './service.ts';

export const userRoutes: Route[] = [
  defineRoute({
    operationId: 'getProfile',
    summary: "Returns the signed-in user's profile",
    method: 'get',
    path: '/me',
    access: 'user',
    response: userProfileSchema,
    handleRequest: (_dependencies, { caller }) => Promise.resolve(caller.user),
  }),
  defineRoute({
    operationId: 'updateProfile',
    summary: 'Changes the display name or settings',
    method: 'patch',
    path: '/me',
    access: 'user',
    body: profileChangesSchema,
    response: userProfileSchema,
    handleRequest: (dependencies, { caller, body }) =>
      updateProfile(dependencies, caller.user.id, body),
  }),
  defineRoute({
    operationId: 'deleteData',
    summary: "Deletes the account and anonymises its contributions, or deletes a guest's follows",
    method: 'delete',
    path: '/me',
    access: 'guest',
    handleRequest: (dependencies, { caller }) => deleteCallerData(dependencies, caller),
  }),
];
