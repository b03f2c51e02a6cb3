import { describe, expect, it } from 'vitest';

import { buildAlert } from '../../../dev/stub-server/alert-stub';
import { createTranslator } from '../../../test/translator';
import { formatAlert } from './alert-text';

function buildOptions({ languageTag = 'en-GB', time = '2027-07-15T07:00:00Z' } = {}) {
  return {
    t: createTranslator(languageTag),
    languageTag,
    is24Hour: true,
    deviceTimeZone: 'Europe/Berlin',
    nowMs: Date.parse(time),
  };
}

describe('formatAlert', () => {
  it('names the grade, spot, day, hours, sport and wind', () => {
    expect(formatAlert(buildAlert(), buildOptions())).toEqual({
      title: 'Great session at Torbole',
      body: 'Today, 15 Jul, 13:00–17:00\nWindsurf: 18–22 kt, gusts to 29 kt',
    });
  });

  it("converts wind and gusts to the alert's unit", () => {
    const alert = buildAlert({ minWindKt: 18, maxWindKt: 18, maxGustKt: 29, windUnit: 'kmh' });

    expect(formatAlert(alert, buildOptions()).body).toContain('33 km/h, gusts to 54 km/h');
  });

  it.each([
    ['Tomorrow', '2027-07-14T18:00:00Z'],
    ['Today', '2027-07-15T05:00:00Z'],
  ])('calls 15 July "%s" at %s', (expectedDay, time) => {
    const { body } = formatAlert(buildAlert({ date: '2027-07-15' }), buildOptions({ time }));

    expect(body).toContain(`${expectedDay}, 15 Jul`);
  });

  it("labels the spot's time when the phone is in another time zone", () => {
    const { body } = formatAlert(buildAlert({ timeZone: 'Europe/Athens' }), buildOptions());

    expect(body).toContain('14:00–18:00 (Local time, UTC+3)');
  });
});
