import type { home as english } from '../en/home';

export const home: typeof english = {
  title: 'Meine Spots',
  follow: '{{name}} folgen',
  unfollow: '{{name}} nicht mehr folgen',
  search: 'Suchen',
  recommend: 'Tipps',
  findMore: 'Weitere Spots finden',
  empty: {
    title: 'Folge deinem ersten Spot',
    message:
      'Wähle deine Reviere. Wir zeigen dir, wo es am besten läuft und wann du da sein solltest.',
    popular: 'Beliebte Spots',
  },
  best: {
    today: 'Heute am besten',
    onDay: 'Am besten: {{day}}',
    warnings: 'Achtung: {{warnings}}',
  },
  noWindow: {
    tag: 'Nächste 7 Tage',
    title: 'Keine Session in Sicht',
    message: 'An keinem deiner Spots steht ein sicheres Fenster an. Vielleicht weht es woanders.',
    action: 'Woanders Wind finden',
  },
  pending: {
    title: 'Wir schätzen den Wind',
    message: 'Die erste Prognose ist unterwegs. Sie erscheint hier von selbst.',
    card: 'Die erste Prognose ist unterwegs.',
  },
  ungraded: {
    title: 'Noch nicht eingestuft',
    message:
      'Der Wind gilt auch für deinen neuen Sport. Die Fenster dazu kommen mit der nächsten Aktualisierung.',
  },
  expired: {
    title: 'Deine Prognosen sind abgelaufen',
    message:
      'Sie sind über 48 Stunden alt, zu alt zum Planen. Aktualisiere sie, um die Fenster zu sehen.',
    card: 'Prognose abgelaufen',
  },
  locked: {
    title: 'Gesperrt',
    action: 'Pro holen',
    message:
      'Kostenlos siehst du drei Spots. Entferne einen oder hol dir Pro, um die übrigen freizuschalten.',
  },
};
