import { describe, expect, it } from 'vitest';

import { convertFromKnots, convertToKnots } from '../format/units';
import { parseReportDraft, SPEED_PRESETS, stepWindText } from './report-input';

const parseDraft = (fields) =>
  parseReportDraft({ unit: 'kt', windText: '18', gustText: '', dirDeg: null, note: '', ...fields });

describe('parseReportDraft', () => {
  it.each([
    ['7,5', 'ms', 14.6],
    ['7.5', 'ms', 14.6],
    [' 18 ', 'kt', 18],
    ['0', 'kt', 0],
    ['70', 'kt', 70],
    ['129', 'kmh', 69.7],
    ['5', 'bft', 19],
  ])('reads "%s" %s as %d kt', (windText, unit, expectedKt) => {
    expect(parseDraft({ windText, unit }).values.windKt).toBe(expectedKt);
  });

  it.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12])('keeps Beaufort force %i', (force) => {
    const { windKt } = parseDraft({ windText: String(force), unit: 'bft' }).values;

    expect(convertFromKnots(windKt, 'bft')).toBe(force);
  });

  it.each([
    [{ windText: '' }, { wind: 'missing' }],
    [{ windText: '15-20' }, { wind: 'notNumber' }],
    [{ windText: '-1' }, { wind: 'outOfRange' }],
    [{ windText: '70,1' }, { wind: 'outOfRange' }],
    [{ windText: '13', unit: 'bft' }, { wind: 'outOfRange' }],
    [{ windText: '4,5', unit: 'bft' }, { wind: 'notWhole' }],
    [{ windText: '18', gustText: '17' }, { gust: 'belowWind' }],
    [{ gustText: '101' }, { gust: 'outOfRange' }],
  ])('rejects %j with %j', (fields, errors) => {
    expect(parseDraft(fields)).toEqual({ values: null, errors });
  });

  it('reads empty gusts as absent, not as 0', () => {
    expect(parseDraft({ gustText: ' ' }).values.gustKt).toBeNull();
  });

  it.each([
    [280, {}],
    [281, { note: 'tooLong' }],
  ])('gives a note of %i characters the errors %j', (length, expectedErrors) => {
    expect(parseDraft({ note: 'a'.repeat(length) }).errors).toEqual(expectedErrors);
  });
});

describe('stepWindText', () => {
  it.each([
    ['18', 1, '19'],
    ['7,5', 1, '8'],
    ['7,5', -1, '7'],
    ['', 1, '1'],
    ['0', -1, '0'],
    ['70', 1, '70'],
  ])('steps "%s" by %i to "%s"', (text, step, expectedText) => {
    expect(stepWindText(text, step, 'kt')).toBe(expectedText);
  });
});

describe('SPEED_PRESETS', () => {
  it.each(['kt', 'kmh', 'ms'])('in %s come within a knot of 8 to 33 kt with one step', (unit) => {
    const reachableSpeedsKt = SPEED_PRESETS[unit]
      .flatMap((speed) => [speed - 1, speed, speed + 1])
      .map((speed) => convertToKnots(speed, unit));

    const missedSpeedsKt = Array.from({ length: 26 }, (_, index) => 8 + index).filter((speedKt) =>
      reachableSpeedsKt.every((reachableKt) => Math.abs(reachableKt - speedKt) > 1),
    );

    expect(missedSpeedsKt).toEqual([]);
  });
});
