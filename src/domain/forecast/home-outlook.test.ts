import { describe, expect, it } from 'vitest';

import { getHomeOutlook } from './home-outlook';

const thursdayWindow = { spotId: 'a', end: '2027-07-15T15:00:00Z' };
const sundayWindow = { spotId: 'a', end: '2027-07-18T15:00:00Z' };
const followList = {
  follows: [{ spotId: 'a', updatedAt: '2027-07-15T07:00:00Z' }],
  promotedWindows: [thursdayWindow, sundayWindow],
};

describe('getHomeOutlook', () => {
  it('shows the first promoted window', () => {
    const outlook = getHomeOutlook(followList, Date.parse('2027-07-15T14:59:00Z'));

    expect(outlook.window).toBe(thursdayWindow);
  });

  it('shows the next promoted window once the first has ended', () => {
    const outlook = getHomeOutlook(followList, Date.parse('2027-07-15T15:00:00Z'));

    expect(outlook.window).toBe(sundayWindow);
  });

  it('promotes nothing from a forecast that is older than 48 hours', () => {
    const outlook = getHomeOutlook(followList, Date.parse('2027-07-17T07:01:00Z'));

    expect(outlook).toEqual({ kind: 'expired' });
  });

  it('selects the first follow with a current forecast in a week without a window', () => {
    const follows = [{ spotId: 'b', updatedAt: null }, ...followList.follows];

    const outlook = getHomeOutlook(
      { follows, promotedWindows: [] },
      Date.parse('2027-07-15T08:00:00Z'),
    );

    expect(outlook).toMatchObject({ kind: 'noWindow', follow: { spotId: 'a' } });
  });

  it('does not report a week without a window before the first forecast', () => {
    const follows = [{ spotId: 'a', updatedAt: null }];

    expect(getHomeOutlook({ follows, promotedWindows: [] }, 0)).toEqual({ kind: 'pending' });
  });
});
