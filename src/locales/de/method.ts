import type { method as english } from '../en/method';

export const method: typeof english = {
  title: 'So entsteht diese Prognose',
  percent: '{{percent}}\u00A0%',
  variants: {
    prior: {
      name: 'Start-Mix',
      description:
        'Damit beginnt jeder Spot, bis sich hier eine andere Methode als besser erweist.',
    },
    weighted: {
      name: 'Lokaler Mix',
      description: 'Wettermodelle, die hier richtig lagen, zählen mehr.',
    },
    linear: {
      name: 'Lokale Korrektur',
      description:
        'Die Modelle werden gemischt und um das korrigiert, was sie hier meist übersehen.',
    },
    nonlinear: {
      name: 'Lokale Muster',
      description:
        'Die Korrektur richtet sich nach der Wetterlage, etwa einem sonnigen Nachmittag mit Thermik.',
    },
  },
  reportCount_one: 'Bisher gibt es {{count}} Windmeldung.',
  reportCount_other: 'Bisher gibt es {{count}} Windmeldungen.',
  stationHours: 'Dazu kommen {{hours}} Std. Messwerte einer Wetterstation.',
  progress:
    '{{reportCount}} von {{requiredReportCount}} Windmeldungen bis zum Ende der Schätzphase',
  mix: {
    title: 'Modell-Mix',
    equalCount_one: 'Ein Wettermodell',
    equalCount_other: '{{count}} Wettermodelle, gleich gewichtet',
    equal: '{{names}}. Meldungen und Bewertungen zeigen, auf welche hier Verlass ist.',
    others: '{{modelCount}} weitere',
  },
  correction: {
    title: 'Korrektur',
    none: 'In dieser Prognose keine nennenswerte.',
    positive: {
      amount: 'Bis zu {{speed}} mehr als die Modelle',
      reason: 'Lokaler Wind wie Thermik ist für Wettermodelle zu kleinräumig.',
    },
    negative: {
      amount: 'Bis zu {{speed}} weniger als die Modelle',
      reason: 'Bei solchem Wetter versprechen die Modelle mehr, als hier ankommt.',
    },
  },
  shelter: {
    title: 'Abdeckung nach Richtung',
    keeps: 'Aus {{direction}} bleiben {{percent}}\u00A0%',
    open: 'Der Spot ist nach allen Seiten offen.',
    mostSheltered:
      'Am stärksten abgedeckt ist {{direction}}: Dort kommen {{percent}}\u00A0% des Winds an.',
    withLandCover:
      'Je länger ein Keil, desto mehr Wind kommt an Bergen, Wald und Häusern vorbei. Die blaue Hälfte ist das Wasser.',
    withoutLandCover:
      'Je länger ein Keil, desto mehr Wind kommt am Gelände vorbei; Wald und Häuser zählen hier nicht mit. Die blaue Hälfte ist das Wasser.',
    noData: 'Für diesen Spot gibt es noch keine Geländedaten. Die Prognose rechnet ohne Abdeckung.',
  },
  accuracy: {
    title: 'Mittlere Abweichung',
    plainBlend: 'Einfacher Mix',
    note: 'Verglichen mit dem Wind vor Ort, an Tagen, aus denen nicht gelernt wurde. Kürzer ist besser.',
    tooFewReports: 'Noch zu wenige Meldungen, um sie zu messen. Deine hilft dabei.',
  },
};
