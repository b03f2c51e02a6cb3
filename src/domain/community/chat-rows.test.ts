import { expect, it } from 'vitest';

import { buildChatRows } from './chat-rows';

function buildMessage(id: string, sentAt = '2027-07-10T10:00:00Z') {
  return { id, sequenceNumber: 1, author: null, text: 'Windy', sentAt };
}

function buildUnsentMessage(id: string) {
  return { id, spotId: 'spot', userId: 'user', text: 'Windy', status: 'sending' as const };
}

it("starts a day at midnight in the spot's time zone", () => {
  const messages = [
    buildMessage('a', '2027-07-10T20:00:00Z'),
    buildMessage('b', '2027-07-10T20:59:00Z'),
    buildMessage('c', '2027-07-10T21:30:00Z'),
  ];

  expect(buildChatRows(messages, [], 'Europe/Athens')).toMatchObject([
    { separatorDate: '2027-07-10' },
    { separatorDate: null },
    { separatorDate: '2027-07-11' },
  ]);
});

it('shows a message once when its event arrives before its response', () => {
  const rows = buildChatRows(
    [buildMessage('a')],
    [buildUnsentMessage('a'), buildUnsentMessage('b')],
    'UTC',
  );

  expect(rows.map(({ type, message }) => `${type} ${message.id}`)).toEqual([
    'message a',
    'unsent b',
  ]);
});
