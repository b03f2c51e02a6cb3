import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { moderationRoutes } from './moderation-routes.ts';
import {
  chatMessageSchema,
  messageChangesQuerySchema,
  messageChangesSchema,
  messagePageQuerySchema,
  messagePageSchema,
  newMessageSchema,
} from './schemas.ts';
import { getMessageChanges, getMessagePage, sendMessage } from './service.ts';

export const chatRoutes: Route[] = [
  defineRoute({
    operationId: 'listMessages',
    summary: "Returns a page of a spot's chat, without the messages of blocked users",
    method: 'get',
    path: '/spots/{id}/messages',
    access: 'guest',
    params: idParamsSchema,
    query: messagePageQuerySchema,
    response: messagePageSchema,
    handleRequest: (dependencies, { caller, params, query }) =>
      getMessagePage(dependencies, params.id, caller.user?.id ?? null, query),
  }),
  defineRoute({
    operationId: 'listMessageChanges',
    summary: "Returns the messages that were added to or removed from a spot's chat",
    method: 'get',
    path: '/spots/{id}/message-changes',
    access: 'guest',
    params: idParamsSchema,
    query: messageChangesQuerySchema,
    response: messageChangesSchema,
    handleRequest: (dependencies, { caller, params, query }) =>
      getMessageChanges(dependencies, params.id, caller.user?.id ?? null, query.afterRevision),
  }),
  defineRoute({
    operationId: 'sendMessage',
    summary: 'Sends a message, at most one per user in 2 seconds',
    method: 'post',
    path: '/spots/{id}/messages',
    access: 'user',
    params: idParamsSchema,
    body: newMessageSchema,
    response: chatMessageSchema,
    status: 201,
    errors: { 409: ['message_id_conflict'] },
    handleRequest: (dependencies, { caller, params, body }) =>
      sendMessage(dependencies, params.id, caller.user, body),
  }),
  ...moderationRoutes,
];
