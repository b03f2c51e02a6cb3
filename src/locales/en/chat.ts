export const chat = {
  publicNotice: 'Everyone can read this chat. Keep it friendly.',
  loadOlder: 'Show older messages',
  scrollToNewest: 'Go to the newest message',
  offline: 'Chat needs a connection',
  flagCount_one: 'Flagged once',
  flagCount_other: 'Flagged {{count}} times',
  flaggedCount_one: '{{count}} flagged message',
  flaggedCount_other: '{{count}} flagged messages',
  review: 'Review',
  empty: {
    title: 'No messages yet',
    message:
      'Ask about the conditions at {{spot}}, share a tip or find someone to ride with. Everyone can read this chat.',
  },
  composer: {
    label: 'Message',
    placeholder: 'Message the riders here',
    send: 'Send',
    tooLong_one: 'That’s {{count}} character too long.',
    tooLong_other: 'That’s {{count}} characters too long.',
  },
  unsent: {
    sending: 'Sending…',
    failed: 'Not sent',
    rateLimited: 'Not sent. Slow down a little.',
    retry: 'Send again',
    discard: 'Discard',
  },
  actions: {
    title: 'Message from {{name}}',
    hint: 'Shows the options for this message',
    flag: {
      title: 'Flag message',
      effect: 'A moderator will review it. The author isn’t told.',
      done: 'Thanks. A moderator will take a look.',
    },
    block: {
      title: 'Block {{name}}',
      effect: 'You won’t see their messages in any chat.',
      done: '{{name}} is blocked. You can undo this in Settings.',
    },
    hide: { title: 'Hide for everyone', effect: 'This can’t be undone.', done: 'Message hidden' },
    keep: { title: 'Keep message', effect: 'Clears its flags.', done: 'Flags cleared' },
  },
  blocked: {
    title: 'Blocked riders',
    explanation: 'You don’t see messages or reports from these riders. They aren’t told.',
    unblock: 'Unblock',
    unblockUser: 'Unblock {{name}}',
    emptyTitle: 'Nobody is blocked',
    emptyMessage: 'If someone bothers you in a chat, tap their message to flag it or block them.',
  },
};
