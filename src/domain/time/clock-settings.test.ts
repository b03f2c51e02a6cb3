import { afterEach, expect, it, vi } from 'vitest';

import { selectClockSettings } from './clock-settings';
import { getLocalTime } from './local-time';

afterEach(() => vi.unstubAllEnvs());

it('keeps a device time zone that Intl supports', () => {
  const settings = selectClockSettings([{ timeZone: 'Europe/Rome', uses24hourClock: false }]);

  expect(settings).toEqual({ deviceTimeZone: 'Europe/Rome', is24Hour: false });
});

it.each(['Unknown/Zone', null])("uses the system's offset for the time zone %s", (timeZone) => {
  vi.stubEnv('TZ', 'Asia/Kolkata');

  const { deviceTimeZone } = selectClockSettings([{ timeZone, uses24hourClock: true }]);

  expect(getLocalTime('2027-07-15T20:10:45Z', deviceTimeZone)).toEqual({
    date: '2027-07-16',
    hour: 1,
    minute: 40,
  });
});
