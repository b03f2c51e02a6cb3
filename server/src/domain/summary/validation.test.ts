import { expect, it } from 'vitest';

import { findSummaryViolation } from './validation.ts';

function findViolation(text, language = 'en', warningTypes = [], windows = []) {
  const warnings = warningTypes.map((type) => ({ type, period: 'afternoon' }));
  const facts = { windows, warnings };
  return findSummaryViolation(text, {
    spotName: 'St. Peter-Ording',
    sport: 'kitesurf',
    language,
    facts,
  });
}

it.each([
  'A westerly fills in after lunch.',
  'A westerly fills in after lunch. It stays light!',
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
  ['en', 'thunderstorm', 'No thunder at first, then thunderstorms after lunch.'],
  ['en', 'offshore', 'There is no session today, and the wind turns offshore.'],
  ['de', 'strong_gusts', 'Am Nachmittag drohen Sturmböen.'],
  ['de', 'rapid_rise', 'Der Wind nimmt mittags plötzlich zu.'],
])('accepts in "%s" the %s warning as "%s"', (language, type, text) => {
  expect(findViolation(text, language, [type])).toBeNull();
});

it.each([
  ['en', 'A great afternoon with strong gusts.'],
  ['en', 'Strong gusts, but no risk of thunderstorms.'],
  ['en', 'Strong gusts, but thunderstorms are not expected.'],
  ['de', 'Starke Böen, aber keine Gewitter.'],
  ['de', 'Starke Böen, Gewitter bleiben aus.'],
])('rejects in "%s" the omitted or negated thunderstorm of "%s"', (language, text) => {
  expect(findViolation(text, language, ['strong_gusts', 'thunderstorm'])).toBe(
    'omits the thunderstorm warning',
  );
});

it.each([
  ['en', 'Head out after lunch in an offshore breeze.', 'omits that the window is unsafe'],
  ['en', 'The offshore breeze is no danger.', 'omits that the window is unsafe'],
  ['de', 'Ab aufs Wasser, der Wind weht ablandig.', 'omits that the window is unsafe'],
  ['en', 'The wind is offshore, so stay off the water.', null],
  ['de', 'Der Wind weht ablandig, bleib lieber an Land.', null],
])('judges in "%s" the text "%s" for an unsafe window as: %s', (language, text, expected) => {
  const window = { grade: 'fair', isSafe: false, isTideUsable: true };

  expect(findViolation(text, language, ['offshore'], [window])).toBe(expected);
});

it.each([
  ['en', 'An epic afternoon.', { grade: 'good', isSafe: true, isTideUsable: true }, 'epic'],
  ['de', 'Sehr gute Bedingungen.', { grade: 'good', isSafe: true, isTideUsable: true }, 'great'],
  ['en', 'A good afternoon.', { grade: 'good', isSafe: true, isTideUsable: false }, 'good'],
])('rejects in "%s" the promise "%s" for the window %j', (language, text, window, grade) => {
  expect(findViolation(text, language, [], [window])).toContain(`promises grade=${grade}`);
});

it('rejects a promised session on a day without a window', () => {
  expect(findViolation('A great session after lunch.')).toContain('promises grade=great');
});

it('accepts a negated grade on a day without a window', () => {
  expect(findViolation('It is not a good day for kiting.')).toBeNull();
});
