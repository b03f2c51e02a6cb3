import type { SummaryPhrases } from './phrases.ts';

const listFormat = new Intl.ListFormat('en-GB');

export const ENGLISH_PHRASES: SummaryPhrases = {
  periods: {
    early_hours: 'in the early hours',
    early_morning: 'early in the morning',
    morning: 'in the morning',
    midday: 'around midday',
    afternoon: 'in the afternoon',
    evening: 'in the evening',
    until_afternoon: 'until early afternoon',
    from_midday: 'from midday',
    from_afternoon: 'from the afternoon',
    all_day: 'for most of the day',
    intermittent: 'at times',
  },
  grades: { fair: 'a fair', good: 'a good', great: 'a great', epic: 'an epic' },
  winds: {
    n: 'northerly',
    ne: 'north-easterly',
    e: 'easterly',
    se: 'south-easterly',
    s: 'southerly',
    sw: 'south-westerly',
    w: 'westerly',
    nw: 'north-westerly',
    unknown: 'wind',
  },
  hazards: {
    thunderstorm: 'thunderstorms',
    strong_gusts: 'strong gusts',
    offshore: 'offshore wind',
    rapid_rise: 'a rapid rise in wind',
  },
  noWindowSentences: {
    too_light: 'The wind stays too light for a session.',
    too_gusty: 'There is wind, but it is too gusty for a session.',
    too_short: 'The wind picks up only briefly, not long enough for a session.',
    after_dark: 'There is enough wind only after dark.',
    windows_ended: 'There is no session for the rest of the day.',
    no_data: 'There is no forecast for this day yet.',
  },
  describeSession({ grade, period, wind, isSteady, otherPeriod }) {
    const otherWindow = otherPeriod ? `, with another window ${otherPeriod}` : '';
    return `A ${isSteady ? 'steady' : 'gusty'} ${wind} brings ${grade} session ${period}${otherWindow}.`;
  },
  describeUnsafeWind: (period) => `There is wind ${period}, but it is not safe to ride.`,
  describeUnusableTide: (period) =>
    `There is wind ${period}, but the tide is not right for this spot.`,
  describeWarnings: (warnings) =>
    `Watch out for ${listFormat.format(warnings.map(({ hazard, period }) => `${hazard} ${period}`))}.`,
};
