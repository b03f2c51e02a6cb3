import { describe, expect, it } from 'vitest';

import { computeFirstDay } from '../../../test/forecast-builders.ts';
import { convertScoreToGrade } from './score.ts';

/** The site's seaward bearing is 270°, and the default wind is side-shore. */
function computeWindow(values, options) {
  return computeFirstDay([values, values], options).windows[0];
}

describe('score', () => {
  it.each([
    [39, 'fair'],
    [40, 'good'],
    [64, 'good'],
    [65, 'great'],
    [84, 'great'],
    [85, 'epic'],
  ])('grades %i as %s', (score, expected) => {
    expect(convertScoreToGrade(score)).toBe(expected);
  });

  it.each([
    [14, 22, 'fair'],
    [16, 20, 'good'],
    [19, 22, 'great'],
    [23, 27, 'epic'],
  ])('grades windsurfing in %i kt gusting %i kt as %s', (windKt, gustKt, expected) => {
    expect(computeWindow({ windKt, gustKt }).grade).toBe(expected);
  });

  it.each([
    ['windsurf', 20, 28],
    ['kitesurf', 17, 25],
    ['wingfoil', 15, 24],
  ])('gives %s the full score only from %i to %i kt', (sport, startKt, endKt) => {
    const hasFullScore = (windKt) => computeWindow({ windKt }, { sport }).score === 100;

    expect([startKt - 1, startKt, endKt, endKt + 1].map(hasFullScore)).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  it.each([
    ['onshore', 270, 90],
    ['side-shore', 180, 100],
    ['side-offshore', 145, 79],
  ])('scores a steady 22 kt %s wind from %i° as %i', (_, dirDeg, expected) => {
    expect(computeWindow({ windKt: 22, dirDeg }).score).toBe(expected);
  });
});

describe('safety', () => {
  it.each([
    ['kitesurf', 34.9, 39.9, true],
    ['kitesurf', 35, 39, false],
    ['wingfoil', 30, 40, false],
    ['windsurf', 39.9, 47.9, true],
    ['windsurf', 40, 45, false],
    ['windsurf', 32, 48, false],
  ])('for %s in %d kt gusting %d kt sets isSafe=%s', (sport, windKt, gustKt, expected) => {
    expect(computeWindow({ windKt, gustKt }, { sport }).isSafe).toBe(expected);
  });

  it('grades kitesurfing in 30 kt gusting 47 kt as fair', () => {
    expect(computeWindow({ windKt: 30, gustKt: 47 }, { sport: 'kitesurf' }).grade).toBe('fair');
  });

  it('caps the score at 39 for a thunderstorm in one hour', () => {
    const { windows } = computeFirstDay([22, 22, { windKt: 22, weatherCode: 95 }]);

    expect(windows[0]).toMatchObject({ score: 39, isSafe: false });
  });

  it.each([
    [136, { score: 71, isSafe: true }],
    [135, { score: 39, isSafe: false }],
    [90, { score: 39, isSafe: false }],
  ])('rates wind from %i° at sea as %j', (dirDeg, expected) => {
    expect(computeWindow({ windKt: 22, dirDeg })).toMatchObject(expected);
  });

  it('keeps the grade of offshore wind on a lake', () => {
    const window = computeWindow({ windKt: 22, dirDeg: 90 }, { site: { waterType: 'lake' } });

    expect(window).toMatchObject({ grade: 'epic', isSafe: true });
  });
});
