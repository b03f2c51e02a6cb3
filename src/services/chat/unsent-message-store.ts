import { z } from 'zod';

import type { UnsentMessage } from '@/domain/community/chat';

import { createPersistedStore } from '../storage/persisted-store';

const storedMessageSchema = z
  .object({ id: z.string(), spotId: z.string(), userId: z.string(), text: z.string() })
  // No request survives a restart.
  .transform((message): UnsentMessage => ({ ...message, status: 'failed' }));

/** Only the user retries these messages: sent much later, they would misreport the conditions. */
export const unsentMessageStore = createPersistedStore({
  name: 'unsent-messages',
  schema: z.array(storedMessageSchema),
  getDefaultState: () => [],
});

/** With full storage the messages stay in memory, so sending still works. */
function saveMessages(messages: UnsentMessage[]): void {
  unsentMessageStore.saveState(messages).catch(console.warn);
}

/** Appends `message`, or replaces the one with its id. */
export function saveUnsentMessage(message: UnsentMessage): void {
  const messagesById = new Map(unsentMessageStore.getState().map((stored) => [stored.id, stored]));
  saveMessages([...messagesById.set(message.id, message).values()]);
}

export function deleteUnsentMessage(messageId: string): void {
  saveMessages(unsentMessageStore.getState().filter(({ id }) => id !== messageId));
}
