import type { recommend as english } from '../en/recommend';

export const recommend: typeof english = {
  day: 'Tag',
  radius: 'Umkreis',
  distance: '{{distance}} km',
  centers: {
    position: 'Rund um deinen Standort',
    map: 'Im gewählten Kartengebiet',
    spot: 'Rund um {{name}}',
  },
  start: {
    title: 'Wo willst du aufs Wasser?',
    withMap: 'Verschiebe die Karte oder tippe auf einen Spot. Wir zeigen dir die besten ringsum.',
    withoutMap: 'Nenne einen Spot. Wir zeigen dir die besten ringsum.',
  },
  locationHints: {
    denied: 'Du kannst ihn in den Einstellungen deines Handys erlauben.',
    unavailable: 'Prüfe, ob die Ortungsdienste an sind.',
  },
  picker: { open: 'Rund um einen Spot', title: 'Suchen rund um …' },
  reasons: {
    tide_usable: 'Die Tide passt durchgehend',
    tide_partial: 'Tide passt nur {{times}}',
  },
  estimate: 'Schätzung',
  empty: {
    no_spots: {
      title: 'Hier gibt es keine Spots',
      message: 'Im Umkreis von {{radius}} kennt unser Katalog keinen Spot.',
    },
    no_forecast: {
      title: 'Keine aktuelle Prognose',
      message: 'Für die Spots im Umkreis von {{radius}} fehlen uns gerade frische Wetterdaten.',
    },
    no_window: {
      title: 'Da geht nichts',
      message: 'Im Umkreis von {{radius}} hat an diesem Tag kein Spot ein sicheres Fenster.',
    },
  },
  nextDate: 'Wind in Sicht: {{day}}',
  widen: 'Auf {{radius}} erweitern',
  footnote: 'Sortiert nach Wind und Tide. Entfernungen sind Luftlinie.',
};
