import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { deleteBlock, selectBlockedUsers } from './moderation-queries.ts';
import {
  blockUser,
  dismissFlags,
  flagMessage,
  hideMessage,
  listFlaggedMessages,
  MAX_FLAGGED_MESSAGE_COUNT,
} from './moderation.ts';
import { blockedUserListSchema, flaggedMessageListSchema } from './schemas.ts';

export const moderationRoutes: Route[] = [
  defineRoute({
    operationId: 'flagMessage',
    summary: 'Flags a message for review by a moderator',
    method: 'put',
    path: '/messages/{id}/flag',
    access: 'user',
    params: idParamsSchema,
    errors: { 404: ['message_not_found'] },
    handleRequest: (dependencies, { caller, params }) =>
      flagMessage(dependencies, params.id, caller.user.id),
  }),
  defineRoute({
    operationId: 'listFlaggedMessages',
    summary: `Lists the ${MAX_FLAGGED_MESSAGE_COUNT} most flagged messages that await review`,
    method: 'get',
    path: '/spots/{id}/flagged-messages',
    access: 'moderator',
    params: idParamsSchema,
    response: flaggedMessageListSchema,
    handleRequest: async (dependencies, { params }) => ({
      flaggedMessages: await listFlaggedMessages(dependencies, params.id),
    }),
  }),
  defineRoute({
    operationId: 'dismissFlags',
    summary: 'Removes the flags of a message and keeps it visible',
    method: 'delete',
    path: '/messages/{id}/flags',
    access: 'moderator',
    params: idParamsSchema,
    errors: { 404: ['message_not_found'] },
    handleRequest: (dependencies, { params }) => dismissFlags(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'hideMessage',
    summary: 'Hides a message from everyone',
    method: 'put',
    path: '/messages/{id}/hidden',
    access: 'moderator',
    params: idParamsSchema,
    errors: { 404: ['message_not_found'] },
    handleRequest: (dependencies, { params }) => hideMessage(dependencies, params.id),
  }),
  defineRoute({
    operationId: 'listBlockedUsers',
    summary: 'Lists the users whom the user has blocked',
    method: 'get',
    path: '/me/blocks',
    access: 'user',
    response: blockedUserListSchema,
    handleRequest: async ({ database }, { caller }) => ({
      blockedUsers: await selectBlockedUsers(database, caller.user.id),
    }),
  }),
  defineRoute({
    operationId: 'blockUser',
    summary: "Hides another user's messages from the user",
    method: 'put',
    path: '/me/blocks/{id}',
    access: 'user',
    params: idParamsSchema,
    errors: { 404: ['user_not_found'] },
    handleRequest: (dependencies, { caller, params }) =>
      blockUser(dependencies, caller.user.id, params.id),
  }),
  defineRoute({
    operationId: 'unblockUser',
    summary: 'Removes a block, if there is one',
    method: 'delete',
    path: '/me/blocks/{id}',
    access: 'user',
    params: idParamsSchema,
    handleRequest: ({ database }, { caller, params }) =>
      deleteBlock(database, caller.user.id, params.id),
  }),
];
