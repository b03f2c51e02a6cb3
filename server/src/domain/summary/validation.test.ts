import { expect, it } from 'vitest';

import { findSummaryViolation } from './validation.ts';

function findViolation(text, language = 'en', warningTypes = []) {
  const warnings = warningTypes.map((type) => ({ type, period: 'afternoon' }));
  const facts = { windows: [], noWindowReason: 'too_light', warnings };
  return findSummaryViolation(text, {
    spotName: 'St. Peter-Ording',
    sport: 'kitesurf',
    language,
    facts,
  });
}

it.each([
  'A westerly fills in after lunch.',
  'A westerly fills in after lunch. Enjoy it!',
  'St. Peter-Ording turns on after lunch. It fades by evening.',
])('accepts "%s"', (text) => {
  expect(findViolation(text)).toBeNull();
});

it.each([
  ['...', 'sentence count is 0'],
  ['Calm at first. Windy later. Enjoy', 'sentence count is 3'],
  ['Expect 18 to 22 after lunch.', 'contains a number or unit'],
  ['Expect twenty knots after lunch.', 'contains a number or unit'],
  ['A **great** afternoon.', 'contains markup or a link'],
  ['Der Wind kommt am Nachmittag.', 'language is not en'],
])('rejects "%s": %s', (text, expected) => {
  expect(findViolation(text)).toBe(expected);
});

it('rejects a text above the length limit', () => {
  expect(findViolation('a'.repeat(400))).toBe('length is 400');
});

it.each([
  ['en', 'thunderstorm', 'Be ashore before the thunderstorms arrive.'],
  ['en', 'offshore', 'There is no session today, and the wind turns offshore.'],
  ['de', 'strong_gusts', 'Am Nachmittag drohen Sturmböen.'],
  ['de', 'rapid_rise', 'Der Wind nimmt mittags plötzlich zu.'],
])('accepts in "%s" the %s warning as "%s"', (language, type, text) => {
  expect(findViolation(text, language, [type])).toBeNull();
});

it.each([
  ['en', 'A great afternoon with strong gusts.'],
  ['en', 'Strong gusts, but no risk of thunderstorms.'],
  ['de', 'Starke Böen, aber keine Gewitter.'],
])('rejects in "%s" the omitted or negated thunderstorm of "%s"', (language, text) => {
  expect(findViolation(text, language, ['strong_gusts', 'thunderstorm'])).toBe(
    'omits the thunderstorm warning',
  );
});
