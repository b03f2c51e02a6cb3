import { z } from 'zod';

import { uuidSchema } from '../../http/schemas.ts';

/** All that other users see of the user behind a message, a report or an edit. */
export const authorSchema = z
  .object({ id: uuidSchema, displayName: z.string().nullable() })
  .meta({ id: 'ChatAuthor' });
export type Author = z.infer<typeof authorSchema>;

/** `userId` is null after the account was deleted. */
export function convertToAuthor(userId: string | null, displayName: string | null): Author | null {
  return userId === null ? null : { id: userId, displayName };
}
