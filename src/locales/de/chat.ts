import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  publicNotice: 'Alle können diesen Chat lesen. Bleib freundlich.',
  loadOlder: 'Ältere Nachrichten zeigen',
  scrollToNewest: 'Zur neuesten Nachricht',
  offline: 'Der Chat braucht Internet',
  flagCount_one: 'Einmal gemeldet',
  flagCount_other: '{{count}}-mal gemeldet',
  flaggedCount_one: '{{count}} Nachricht gemeldet',
  flaggedCount_other: '{{count}} Nachrichten gemeldet',
  review: 'Prüfen',
  empty: {
    title: 'Noch ganz still hier',
    message:
      'Frag nach den Bedingungen am Spot {{spot}}, teile einen Tipp oder verabrede dich zur Session. Alle können diesen Chat lesen.',
  },
  composer: {
    label: 'Nachricht',
    placeholder: 'Nachricht schreiben',
    send: 'Senden',
    tooLong_one: 'Das ist {{count}} Zeichen zu viel.',
    tooLong_other: 'Das sind {{count}} Zeichen zu viel.',
  },
  unsent: {
    sending: 'Wird gesendet …',
    failed: 'Nicht gesendet',
    rateLimited: 'Nicht gesendet. Mach etwas langsamer.',
    retry: 'Erneut senden',
    discard: 'Verwerfen',
  },
  actions: {
    title: 'Nachricht von {{name}}',
    hint: 'Zeigt die Optionen für diese Nachricht',
    flag: {
      title: 'Nachricht melden',
      effect: 'Die Moderation prüft sie. Du bleibst anonym.',
      done: 'Danke. Die Moderation sieht sich das an.',
    },
    block: {
      title: '{{name}} blockieren',
      effect: 'Du siehst keine Nachrichten dieser Person mehr.',
      done: '{{name}} ist blockiert. In den Einstellungen kannst du das ändern.',
    },
    hide: {
      title: 'Für alle ausblenden',
      effect: 'Das lässt sich nicht rückgängig machen.',
      done: 'Nachricht ausgeblendet',
    },
    keep: {
      title: 'Nachricht behalten',
      effect: 'Verwirft die Meldungen dazu.',
      done: 'Meldungen verworfen',
    },
  },
  blocked: {
    title: 'Blockierte Rider',
    explanation:
      'Du siehst keine Nachrichten und Windmeldungen dieser Rider. Sie erfahren nichts davon.',
    unblock: 'Freigeben',
    unblockUser: '{{name}} freigeben',
    emptyTitle: 'Niemand blockiert',
    emptyMessage:
      'Stört dich jemand im Chat, tippe auf die Nachricht. Dann kannst du sie melden oder die Person blockieren.',
  },
};
