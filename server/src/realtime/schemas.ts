import { z } from 'zod';

import { uuidSchema } from '../http/schemas.ts';

export const clientFrameSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('subscribe'), spotIds: z.array(uuidSchema) }),
  ])
  .meta({ id: 'ClientFrame' });
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export const serverEventSchema = z
  .discriminatedUnion('type', [z.object({ type: z.literal('subscribed') })])
  .meta({ id: 'ServerEvent' });
export type ServerEvent = z.infer<typeof serverEventSchema>;
