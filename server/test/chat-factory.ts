import { randomUUID } from 'node:crypto';

import { runInTransaction } from '../src/db/transaction.ts';
import { appendMessage } from '../src/features/chat/service.ts';

export function buildMessage({ clock }, { spotId, userId = null, text = 'Windy' }) {
  const author = userId && { id: userId };
  return { id: randomUUID(), spotId, author, text, sentAt: clock.getTime() };
}

/** Stores a message without applying the rate limit or publishing an event. */
export function createMessage(dependencies, values) {
  return runInTransaction(dependencies.database, (transaction) =>
    appendMessage(transaction, buildMessage(dependencies, values)),
  );
}

export function postMessage({ api }, user, spot, body = {}) {
  return api
    .post(`/spots/${spot.id}/messages`)
    .set(user.headers)
    .send({ id: randomUUID(), text: 'Windy', ...body });
}

export function getTexts({ body }) {
  return body.messages.map(({ text }) => text);
}
