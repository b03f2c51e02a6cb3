import { describe, expect, it } from 'vitest';

import { addOlderPage, applyChanges, applySingleChange, createChat, type Chat } from './chat';

function buildMessages(...sequenceNumbers: number[]) {
  return sequenceNumbers.map((sequenceNumber) => ({
    id: `id-${sequenceNumber}`,
    sequenceNumber,
    author: null,
    text: 'Windy',
    sentAt: '2027-07-15T08:00:00Z',
  }));
}

function buildPage(sequenceNumbers: number[], { hasOlder = false } = {}) {
  return {
    messages: buildMessages(...sequenceNumbers),
    hasOlder,
    revision: Math.max(...sequenceNumbers),
  };
}

function summarizeChat({ messages, revision }: Chat) {
  return { sequenceNumbers: messages.map(({ sequenceNumber }) => sequenceNumber), revision };
}

describe('applySingleChange', () => {
  it('advances the revision for the next change', () => {
    const chat = applySingleChange(createChat(buildPage([1])), {
      revision: 2,
      messages: buildMessages(2),
    });

    expect(summarizeChat(chat)).toEqual({ sequenceNumbers: [1, 2], revision: 2 });
  });

  it('shows a message after a gap but keeps the revision', () => {
    const chat = applySingleChange(createChat(buildPage([1])), {
      revision: 3,
      messages: buildMessages(3),
    });

    expect(summarizeChat(chat)).toEqual({ sequenceNumbers: [1, 3], revision: 1 });
  });

  it('ignores a late event for a message that the page already omits as hidden', () => {
    const chat = applySingleChange(createChat(buildPage([1, 4])), {
      revision: 2,
      messages: buildMessages(2),
    });

    expect(summarizeChat(chat)).toEqual({ sequenceNumbers: [1, 4], revision: 4 });
  });
});

describe('applyChanges', () => {
  it('fills a gap in order and without duplicates', () => {
    const chatWithGap = { ...createChat(buildPage([1, 3])), revision: 1 };

    const chat = applyChanges(chatWithGap, { revision: 3, messages: buildMessages(2, 3) });

    expect(summarizeChat(chat)).toEqual({ sequenceNumbers: [1, 2, 3], revision: 3 });
  });

  it('does not restore a removed message from a slower response', () => {
    const afterRemoval = applyChanges(createChat(buildPage([1, 2])), {
      revision: 3,
      removedMessageIds: ['id-2'],
    });

    const chat = applyChanges(afterRemoval, { revision: 2, messages: buildMessages(2) });

    expect(summarizeChat(chat)).toEqual({ sequenceNumbers: [1], revision: 3 });
  });
});

describe('addOlderPage', () => {
  const newestChat = createChat(buildPage([5, 6], { hasOlder: true }));

  it("prepends the page without adopting the page's newer revision", () => {
    const chat = addOlderPage(newestChat, 5, { ...buildPage([3, 4]), revision: 9 });

    expect(summarizeChat(chat)).toEqual({ sequenceNumbers: [3, 4, 5, 6], revision: 6 });
  });

  it.each([
    [true, 3],
    [false, null],
  ])('with hasOlder=%s moves the cursor to %s', (hasOlder, expectedCursor) => {
    const chat = addOlderPage(newestChat, 5, buildPage([3, 4], { hasOlder }));

    expect(chat.olderPageCursor).toBe(expectedCursor);
  });

  it('ignores a page that does not adjoin the chat', () => {
    expect(addOlderPage(newestChat, 3, buildPage([1, 2]))).toBe(newestChat);
  });
});
