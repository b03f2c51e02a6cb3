import { z } from 'zod';

import { chatMessageSchema } from '../features/chat/schemas.ts';
import { occupancySchema } from '../features/check-ins/schemas.ts';
import { uuidSchema } from '../http/schemas.ts';

const spotChannelSchema = z.enum(['chat', 'occupancy']).meta({ id: 'SpotChannel' });
export type SpotChannel = z.infer<typeof spotChannelSchema>;

/** 100 ids fit into one frame. */
const subscriptionFields = { channel: spotChannelSchema, spotIds: z.array(uuidSchema).max(100) };

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('subscribe'), ...subscriptionFields }),
    z.object({ type: z.literal('unsubscribe'), ...subscriptionFields }),
    z
      .object({ type: z.literal('authenticate'), token: z.string() })
      .meta({ description: "Subscribes to the user's own events. At most once per socket." }),
  ])
  .meta({ id: 'ClientFrame' });
export type ClientFrame = z.infer<typeof clientFrameSchema>;

const chatChangeFields = {
  spotId: uuidSchema,
  revision: z.int().meta({ description: 'Consecutive per chat, so a gap means a missed event.' }),
};

export const serverEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('status'), isLive: z.boolean() }).meta({
      description:
        'Sent on connection, on change and every 25 seconds. While isLive is false, events of ' +
        'other server instances do not arrive and the client must poll.',
    }),
    z
      .object({ type: z.literal('resynchronize') })
      .meta({ description: 'Events may have been missed, so the client must fetch again.' }),
    z
      .object({ type: z.literal('subscribed'), ...subscriptionFields })
      .meta({ description: 'Every later change arrives as an event.' }),
    z.object({ type: z.literal('authenticated') }),
    z
      .object({ type: z.literal('unauthenticated') })
      .meta({ description: 'The token is invalid or its session has ended.' }),
    z.object({ type: z.literal('messageAdded'), ...chatChangeFields, message: chatMessageSchema }),
    z.object({ type: z.literal('messageRemoved'), ...chatChangeFields, messageId: uuidSchema }),
    z.object({ type: z.literal('occupancy'), ...occupancySchema.shape }),
    z
      .object({ type: z.literal('flagsChanged'), spotId: uuidSchema })
      .meta({ description: 'Sent to authenticated moderators only.' }),
    z.object({ type: z.literal('alertsDue') }).meta({
      description:
        'The user has alerts to claim. They are not in the event, so only one device shows each.',
    }),
  ])
  .meta({ id: 'ServerEvent' });
export type ServerEvent = z.infer<typeof serverEventSchema>;
