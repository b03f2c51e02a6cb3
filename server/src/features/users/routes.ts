import { defineRoute, type Route } from '../../http/route.ts';
import { userProfileSchema } from './schemas.ts';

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
];
