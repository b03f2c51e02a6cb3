import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'Spots suchen',
  placeholder: 'Spot, See, Insel oder Land',
  following: '{{region}} · Dein Spot',
  statuses: { ready: 'Bereit', learning: 'Lernt', estimating: 'Schätzung', catalogue: 'Katalog' },
  showAll: 'Alle Spots zeigen',
  locate: 'Standort verwenden',
  area: {
    action: 'Hier suchen',
    reset: 'Alle zeigen',
    count_one: '{{count}} Spot im Gebiet',
    count_other: '{{count}} Spots im Gebiet',
  },
  location: {
    denied: {
      title: 'Standortzugriff ist aus',
      detail: 'Verschiebe die Karte oder erlaube ihn in den Einstellungen deines Handys.',
    },
    unavailable: {
      title: 'Standort nicht gefunden',
      detail: 'Verschiebe die Karte oder schalte die Ortungsdienste ein.',
    },
  },
  empty: {
    text: {
      title: 'Keine Spots gefunden',
      message:
        'Nichts passt zu „{{query}}“. Prüfe die Schreibweise oder such nach dem See, der Insel oder dem Land.',
    },
    area: {
      title: 'Hier gibt es keine Spots',
      message: 'Zoome heraus oder verschiebe die Karte an eine Küste oder einen See.',
    },
  },
  add: {
    title: '{{name}} wartet auf dich',
    message:
      'Bisher gibt es hier höchstens eine grobe Schätzung. Füge den Spot hinzu: Dann wird er stündlich berechnet und lernt aus jeder Windmeldung.',
    action: 'Spot hinzufügen',
    cancel: 'Jetzt nicht',
  },
};
