import { mapValues } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildModelValues } from '../../../test/forecast-builders.ts';
import { blendModelHour, normalizeModelMix } from './blend.ts';

function buildHour(valuesByModel) {
  return { timeMs: 0, valuesByModel: mapValues(valuesByModel, buildModelValues) };
}

it.each([
  ['equal weights for an empty mix', {}, 15],
  ['the weights of the mix', { a: 0.75, b: 0.25 }, 12.5],
  ['the mean weight for a model that the mix does not list', { a: 0.75, c: 0.25 }, 14],
])('blends 10 and 20 kt with %s', (_, modelMix, expectedKt) => {
  const hour = buildHour({ a: { windKt: 10 }, b: { windKt: 20 } });

  expect(blendModelHour(hour, modelMix).windKt).toBeCloseTo(expectedKt);
});

it.each([[{ a: 0.2, b: 0.8 }], [{ a: 0, b: 1 }]])(
  'blends 18 kt and null to 18 kt with %j',
  (modelMix) => {
    const hour = buildHour({ a: { windKt: 18 }, b: { windKt: null } });

    expect(blendModelHour(hour, modelMix).windKt).toBeCloseTo(18);
  },
);

it('renormalises each variable separately', () => {
  const hour = buildHour({ a: { windKt: 10, tempC: null }, b: { windKt: 20, tempC: 24 } });

  expect(blendModelHour(hour, {})).toMatchObject({ windKt: 15, tempC: 24 });
});

it('returns null when no model has a wind value', () => {
  expect(blendModelHour(buildHour({ a: { windKt: null } }), {})).toBeNull();
});

it.each([
  [340, 30, 5],
  [360, 360, 0],
  [359, 0.4, 0],
])('averages the directions %d° and %d° to %d°', (firstDeg, secondDeg, expectedDeg) => {
  const hour = buildHour({ a: { dirDeg: firstDeg }, b: { dirDeg: secondDeg } });

  expect(blendModelHour(hour, {}).dirDeg).toBe(expectedDeg);
});

it('averages the speeds of opposing winds as scalars', () => {
  const hour = buildHour({ a: { windKt: 20, dirDeg: 0 }, b: { windKt: 20, dirDeg: 170 } });

  expect(blendModelHour(hour, {}).windKt).toBe(20);
});

it.each([
  [94, false],
  [95, true],
  [99, true],
])('reads weather code %i in one model as thunderstorm=%s', (weatherCode, expected) => {
  const hour = buildHour({ a: { weatherCode: 0 }, b: { weatherCode } });

  expect(blendModelHour(hour, { a: 0.99, b: 0.01 }).hasThunderstorm).toBe(expected);
});

it('scales the weights of the available models to a sum of 1', () => {
  const hours = [buildHour({ a: {} }), buildHour({ b: {} })];

  expect(normalizeModelMix({ a: 0.375, b: 0.125, c: 0.5 }, hours)).toEqual({ a: 0.75, b: 0.25 });
});
