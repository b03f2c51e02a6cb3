import { describe, expect, it } from 'vitest';

import { deriveScene } from './scene';

const CALM_DAY = { sky: 'clear', noWindowReason: 'too_light', warningTypes: [] };

describe('deriveScene', () => {
  it('shows the sport of a safe window', () => {
    const window = { sport: 'kitesurf', isSafe: true, sky: 'rain' };

    expect(deriveScene({ waterType: 'sea', window })).toEqual({
      sky: 'cloudy',
      waterType: 'sea',
      otter: 'kitesurf',
    });
  });

  it('takes the sky from the window, not from the day', () => {
    const window = { sport: 'windsurf', isSafe: true, sky: 'clear' };
    const day = { ...CALM_DAY, sky: 'thunderstorm', warningTypes: ['thunderstorm'] };

    expect(deriveScene({ waterType: 'lake', window, day }).sky).toBe('clear');
  });

  it('keeps the otter ashore in an unsafe window', () => {
    const window = { sport: 'windsurf', isSafe: false, sky: 'clear' };

    expect(deriveScene({ waterType: 'sea', window }).otter).toBe('ashore');
  });

  it.each([
    [{}, 'clear', 'floating'],
    [{ noWindowReason: 'after_dark' }, 'night', 'floating'],
    [{ noWindowReason: 'too_gusty' }, 'clear', 'ashore'],
    [{ warningTypes: ['strong_gusts'] }, 'clear', 'ashore'],
    [{ warningTypes: ['thunderstorm'] }, 'storm', 'ashore'],
  ])('maps a day without a window and %j to sky %s and otter %s', (overrides, sky, otter) => {
    const day = { ...CALM_DAY, ...overrides };

    expect(deriveScene({ waterType: 'lake', day })).toEqual({ sky, waterType: 'lake', otter });
  });
});
