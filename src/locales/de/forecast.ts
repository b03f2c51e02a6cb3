import type { forecast as englishForecast } from '../en/forecast';

export const forecast: typeof englishForecast = {
  tabs: { index: 'Prognose', report: 'Melden', chat: 'Chat', info: 'Info', occupancy: 'Boardies' },
  notFound: {
    title: 'Spot nicht gefunden',
    message:
      'Dieser Link führt zu keinem Spot in unserem Katalog. Vielleicht ist er unvollständig oder veraltet.',
    action: 'Spots suchen',
  },
  shoreAngles: {
    onshore: 'Auflandig',
    side_onshore: 'Schräg auflandig',
    side_shore: 'Sideshore',
    side_offshore: 'Schräg ablandig',
    offshore: 'Ablandig',
  },
  steadiness: { steady: 'Konstant', gusty: 'Böig' },
  reasons: {
    too_light: 'Zu wenig',
    too_gusty: 'Zu böig',
    too_short: 'Zu kurz',
    after_dark: 'Nachts',
    no_data: 'Keine Daten',
  },
  warnings: {
    thunderstorm: 'Gewitter',
    strong_gusts: 'Starke Böen',
    offshore: 'Ablandiger Wind',
    rapid_rise: 'Schnelle Zunahme',
  },
};
