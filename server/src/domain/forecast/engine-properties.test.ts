import fc from 'fast-check';
import { expect, it } from 'vitest';

import {
  buildModelValues,
  computeGradedDays,
  getBerlinTimeMs,
} from '../../../test/forecast-builders.ts';
import { LANGUAGES, SPORTS, WATER_TYPES } from '../enums.ts';
import { extractSummaryFacts } from '../summary/facts.ts';
import { buildRuleSummary } from '../summary/rule-summary.ts';
import { findSummaryViolation } from '../summary/validation.ts';
import { HOUR_MS } from '../time.ts';
import { isHourInRange } from './hour-series.ts';
import { SPORT_PROFILES } from './sport-profiles.ts';

const generateNumber = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);

const valuesArbitrary = fc
  .record({
    windKt: fc.option(generateNumber(0, 45), { freq: 10 }),
    gustFactor: fc.option(generateNumber(0.5, 2)),
    dirDeg: fc.option(fc.integer({ min: 0, max: 360 })),
    shortwaveWm2: fc.option(generateNumber(0, 900)),
    weatherCode: fc.integer({ min: 0, max: 95 }),
  })
  .map(({ gustFactor, ...values }) =>
    buildModelValues({
      ...values,
      gustKt: values.windKt && gustFactor && values.windKt * gustFactor,
    }),
  );

const scenarioArbitrary = fc.record({
  modelHours: fc
    .array(fc.record({ a: valuesArbitrary, b: valuesArbitrary }), { minLength: 24, maxLength: 24 })
    .map((hours) =>
      hours.map((valuesByModel, hour) => ({ timeMs: getBerlinTimeMs(hour), valuesByModel })),
    ),
  sport: fc.constantFrom(...SPORTS),
  modelMix: generateNumber(0, 1).map((weight) => ({ a: weight, b: 1 - weight })),
  terrainFactors: fc.option(fc.array(generateNumber(0.5, 1), { minLength: 36, maxLength: 36 })),
  site: fc.record({
    seawardBearingDeg: fc.integer({ min: 0, max: 359 }),
    waterType: fc.constantFrom(...WATER_TYPES),
    thermal: fc.boolean(),
  }),
});

function assertForAnyDay(assertDay) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    assertDay(computeGradedDays(scenario.modelHours, scenario)[0], scenario);
  });
  fc.assert(property, { seed: 20270715, numRuns: 150 });
}

it('orders every hour as 0 <= adjWindKt <= windKt <= gustKt', () => {
  assertForAnyDay(({ hours }) => {
    for (const { adjWindKt, windKt, gustKt } of hours) {
      expect(0 <= adjWindKt && adjWindKt <= windKt && windKt <= gustKt).toBe(true);
    }
  });
});

it('gives every known direction as an integer from 0 to 359', () => {
  assertForAnyDay(({ hours }) => {
    for (const { dirDeg } of hours.filter((hour) => hour.dirDeg !== null)) {
      expect(Number.isInteger(dirDeg) && dirDeg >= 0 && dirDeg <= 359).toBe(true);
    }
  });
});

it('keeps the uncorrected wind between the lowest and the highest model', () => {
  assertForAnyDay(({ hours }, { modelHours }) => {
    for (const { timeMs, windKt, correctionKt } of hours) {
      const { a, b } = modelHours.find((hour) => hour.timeMs === timeMs).valuesByModel;
      const modelWindsKt = [a.windKt, b.windKt].filter((value) => value !== null);
      expect(windKt - correctionKt).toBeGreaterThan(Math.min(...modelWindsKt) - 0.06);
      expect(windKt - correctionKt).toBeLessThan(Math.max(...modelWindsKt) + 0.06);
    }
  });
});

it('puts an hour into one window exactly when it and a neighbour are rideable', () => {
  assertForAnyDay(({ hours, windows }, { sport }) => {
    const isRideable = ({ adjWindKt, windKt, gustKt, isDaylight }) =>
      isDaylight && adjWindKt >= SPORT_PROFILES[sport].thresholdKt && gustKt <= 1.6 * windKt + 1e-9;
    for (const hour of hours) {
      const neighbours = hours.filter(({ timeMs }) => Math.abs(timeMs - hour.timeMs) === HOUR_MS);
      const expectedCount = isRideable(hour) && neighbours.some(isRideable) ? 1 : 0;
      expect(windows.filter((window) => isHourInRange(hour, window))).toHaveLength(expectedCount);
    }
  });
});

it('scores a safe window from 0 to 100 and an unsafe one from 0 to 39', () => {
  assertForAnyDay(({ windows }) => {
    for (const { score, isSafe } of windows) {
      expect(Number.isInteger(score) && score >= 0 && score <= (isSafe ? 100 : 39)).toBe(true);
    }
  });
});

it('overlaps every unsafe window with a warning', () => {
  assertForAnyDay(({ windows, warnings }) => {
    for (const { startMs, endMs } of windows.filter(({ isSafe }) => !isSafe)) {
      expect(warnings.some((warning) => warning.startMs < endMs && warning.endMs > startMs)).toBe(
        true,
      );
    }
  });
});

it('states a reason exactly for a day without windows', () => {
  assertForAnyDay(({ windows, overview }) => {
    expect(overview.noWindowReason !== null).toBe(windows.length === 0);
  });
});

it.each(LANGUAGES)('builds a summary in "%s" that passes the validation of AI text', (language) => {
  assertForAnyDay((day, { sport }) => {
    const facts = extractSummaryFacts(day, 'Europe/Berlin', getBerlinTimeMs(0));
    const { text } = buildRuleSummary(facts, language);
    expect(findSummaryViolation(text, { spotName: 'Torbole', sport, language, facts })).toBeNull();
  });
});
