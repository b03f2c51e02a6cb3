import { randomUUID } from 'node:crypto';

import { runInTransaction } from '../../src/db/transaction.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { addDays, getLocalDate, getLocalDayRange } from '../../src/domain/local-time.ts';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time.ts';
import { appendMessage } from '../../src/features/chat/service.ts';
import { selectRevision } from '../../src/realtime/revisions.ts';
import { SAMPLE_CHATS, type SampleChat } from './chat-messages.ts';
import { requireSampleUser, requireSpotBySlug } from './lookups.ts';

async function seedChat(dependencies: Dependencies, chat: SampleChat): Promise<void> {
  const { database, clock } = dependencies;
  const { id: spotId, timeZone } = await requireSpotBySlug(dependencies, chat.slug);
  if ((await selectRevision(database, 'chat_revisions', spotId)) > 0) return;

  const nowMs = clock.getTime().getTime();
  const yesterday = getLocalDayRange(addDays(getLocalDate(nowMs, timeZone), -1), timeZone);
  const messages = [
    ...chat.yesterday.map(([localHour, name, text]) => ({
      sentAt: new Date(yesterday.startMs + localHour * HOUR_MS),
      author: requireSampleUser(name),
      text,
    })),
    ...chat.recent.map(([ageMinutes, name, text]) => ({
      sentAt: new Date(nowMs - ageMinutes * MINUTE_MS),
      author: requireSampleUser(name),
      text,
    })),
  ];
  await runInTransaction(database, async (transaction) => {
    for (const message of messages) {
      await appendMessage(transaction, { id: randomUUID(), spotId, ...message });
    }
  });
}

/** Fills the chats that are still empty. */
export async function seedChats(dependencies: Dependencies): Promise<void> {
  for (const chat of SAMPLE_CHATS) await seedChat(dependencies, chat);
}
