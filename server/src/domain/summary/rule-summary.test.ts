import { expect, it } from 'vitest';

import { computeFirstDay, getBerlinTimeMs } from '../../../test/forecast-builders.ts';
import { extractSummaryFacts } from './facts.ts';
import { buildRuleSummary } from './rule-summary.ts';

function computeFacts(items, { currentHour = 0, ...options } = {}) {
  return extractSummaryFacts(
    computeFirstDay(items, options),
    'Europe/Berlin',
    getBerlinTimeMs(currentHour),
  );
}

it.each([
  ['en', 'A steady southerly brings a good session in the afternoon.'],
  ['de', 'Konstanter Südwind bringt am Nachmittag gute Bedingungen.'],
])('describes 16 kt from 13:00 to 17:00 in "%s"', (language, text) => {
  expect(buildRuleSummary(computeFacts([16, 16, 16, 16]), language)).toEqual({
    text,
    warning: null,
  });
});

it('describes the best window before an earlier one', () => {
  const facts = computeFacts([15, 15, 13, 22, 22, 22], { startHour: 10 });

  expect(buildRuleSummary(facts, 'en').text).toBe(
    'A steady southerly brings an epic session in the afternoon, with another window in the morning.',
  );
});

it.each([
  ['en', 'Watch out for thunderstorms in the evening and strong gusts in the afternoon.'],
  ['de', 'Rechne am Abend mit Gewittern und am Nachmittag mit starken Böen.'],
])('names every warning in "%s"', (language, expected) => {
  const facts = computeFacts([{ gustKt: 32 }, { weatherCode: 95 }], { startHour: 16 });

  expect(buildRuleSummary(facts, language).warning).toBe(expected);
});

it('advises against an unsafe window', () => {
  const facts = computeFacts(Array(3).fill({ windKt: 20, dirDeg: 90 }));

  expect(buildRuleSummary(facts, 'en').text).toBe(
    'There is wind in the afternoon, but it is not safe to ride. Watch out for offshore wind in the afternoon.',
  );
});

it('describes the unsafe window that remains after a safe one has ended', () => {
  const storm = { windKt: 20, weatherCode: 95 };
  const facts = computeFacts([22, 22, 13, storm, storm], { startHour: 10, currentHour: 12 });

  expect(buildRuleSummary(facts, 'en').text).toBe(
    'There is wind in the afternoon, but it is not safe to ride. Watch out for thunderstorms in the afternoon.',
  );
});

it.each([
  ['en', 'There is no session for the rest of the day.'],
  ['de', 'Für den Rest des Tages ist keine Session mehr in Sicht.'],
])('promises no session in "%s" after the last window has ended', (language, expected) => {
  const facts = computeFacts([22, 22], { startHour: 10, currentHour: 12 });

  expect(buildRuleSummary(facts, language).text).toBe(expected);
});

it('promises no session while the tide is outside the usable range', () => {
  const station = { meanSeaLevelM: 2, constituents: [{ name: 'M2', amplitude: 1, phase: 0 }] };
  const facts = computeFacts([22, 22], { tide: { station, usableRange: { minM: 4, maxM: null } } });

  expect(buildRuleSummary(facts, 'en').text).toBe(
    'There is wind in the afternoon, but the tide is not right for this spot.',
  );
});

it('states why a day has no window', () => {
  const facts = computeFacts(Array(24).fill(12).fill(20, 0, 3), { startHour: 0 });

  expect(buildRuleSummary(facts, 'en').text).toBe('There is enough wind only after dark.');
});

it.each([
  [6, 9, 'early_morning'],
  [8, 12, 'morning'],
  [11, 14, 'midday'],
  [13, 17, 'afternoon'],
  [18, 21, 'evening'],
  [9, 14, 'until_afternoon'],
  [11, 18, 'from_midday'],
  [15, 21, 'from_afternoon'],
  [8, 20, 'all_day'],
])('classifies a window from %i to %i as %s', (startHour, endHour, expected) => {
  const facts = computeFacts(Array(endHour - startHour).fill(20), { startHour });

  expect(facts.windows[0].period).toBe(expected);
});

it('does not join a night and an evening warning into a whole day', () => {
  const items = Array(24).fill(5).with(2, { gustKt: 32 }).with(22, { gustKt: 32 });

  expect(computeFacts(items, { startHour: 0 }).warnings[0].period).toBe('intermittent');
});
