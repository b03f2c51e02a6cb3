import type { SummaryPhrases } from './phrases.ts';

const listFormat = new Intl.ListFormat('de');

export const GERMAN_PHRASES: SummaryPhrases = {
  periods: {
    early_hours: 'in den frühen Morgenstunden',
    early_morning: 'am frühen Morgen',
    morning: 'am Vormittag',
    midday: 'um die Mittagszeit',
    afternoon: 'am Nachmittag',
    evening: 'am Abend',
    until_afternoon: 'bis zum frühen Nachmittag',
    from_midday: 'ab Mittag',
    from_afternoon: 'ab dem Nachmittag',
    all_day: 'fast den ganzen Tag',
    intermittent: 'zeitweise',
  },
  grades: { fair: 'passable', good: 'gute', great: 'sehr gute', epic: 'epische' },
  winds: {
    n: 'Nordwind',
    ne: 'Nordostwind',
    e: 'Ostwind',
    se: 'Südostwind',
    s: 'Südwind',
    sw: 'Südwestwind',
    w: 'Westwind',
    nw: 'Nordwestwind',
    unknown: 'Wind',
  },
  hazards: {
    thunderstorm: 'Gewittern',
    strong_gusts: 'starken Böen',
    offshore: 'ablandigem Wind',
    rapid_rise: 'rasch zunehmendem Wind',
  },
  noWindowSentences: {
    too_light: 'Der Wind bleibt zu schwach für eine Session.',
    too_gusty: 'Es gibt Wind, aber er ist zu böig für eine Session.',
    too_short: 'Der Wind frischt nur kurz auf, für eine Session reicht es nicht.',
    after_dark: 'Genug Wind gibt es nur bei Dunkelheit.',
    windows_ended: 'Für den Rest des Tages ist keine Session mehr in Sicht.',
    no_data: 'Für diesen Tag gibt es noch keine Prognose.',
  },
  describeSession({ grade, period, wind, isSteady, otherPeriod }) {
    const otherWindow = otherPeriod ? `, ein weiteres Fenster gibt es ${otherPeriod}` : '';
    return `${isSteady ? 'Konstanter' : 'Böiger'} ${wind} bringt ${period} ${grade} Bedingungen${otherWindow}.`;
  },
  describeUnsafeWind: (period) =>
    `Es gibt ${period} Wind, aber auf dem Wasser ist es nicht sicher.`,
  describeUnusableTide: (period) => `Es gibt ${period} Wind, aber der Wasserstand passt nicht.`,
  describeWarnings: (warnings) =>
    `Rechne ${listFormat.format(warnings.map(({ hazard, period }) => `${period} mit ${hazard}`))}.`,
};
