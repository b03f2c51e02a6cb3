import { expect, it } from 'vitest';

import { listMessageActions } from './message-actions';

const user = { id: 'nina', displayName: 'Nina', isModerator: false };
const moderator = { id: 'mara', displayName: 'Mara', isModerator: true };
const otherUser = { id: 'lena', displayName: 'Lena' };

it.each([
  ['a guest', null, otherUser, ['flag', 'block']],
  ["a user with another user's message", user, otherUser, ['flag', 'block']],
  ['a user with their own message', user, user, []],
  ['a user with an anonymised message', user, null, ['flag']],
  ["a moderator with another user's message", moderator, otherUser, ['hide', 'block']],
  ['a moderator with their own message', moderator, moderator, ['hide']],
])('lists the actions of %s', (_description, viewer, author, expectedActions) => {
  expect(listMessageActions({ author }, viewer, false)).toEqual(expectedActions);
});

it('lets a moderator keep a flagged message', () => {
  expect(listMessageActions({ author: otherUser }, moderator, true)).toContain('keep');
});
