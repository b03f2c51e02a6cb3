import { describe, expect, it } from 'vitest';

import { createTranslator } from '../../../test/translator';
import { createFormatters, type FormatterOptions } from './formatters';

function buildFormatters({ language = 'en', ...options }: Partial<FormatterOptions> = {}) {
  return createFormatters({
    t: createTranslator(language),
    language,
    languageTag: language,
    is24Hour: true,
    deviceTimeZone: 'Europe/Berlin',
    windUnit: 'kt',
    tempUnit: 'c',
    nowMs: Date.parse('2027-07-10T12:00Z'),
    ...options,
  });
}

describe('units', () => {
  it.each([
    ['kt', '18–29 kt'],
    ['kmh', '33–54 km/h'],
    ['ms', '9–15 m/s'],
    ['bft', '5–7 Bft'],
  ] as const)('formats 18 to 29 kt in %s as "%s"', (windUnit, expected) => {
    expect(buildFormatters({ windUnit }).formatWindRange(18, 29)).toBe(expected);
  });

  it('shows one value for a range within one Beaufort force', () => {
    expect(buildFormatters({ windUnit: 'bft' }).formatWindRange(17, 21)).toBe('5 Bft');
  });

  it('shows no negative zero for a temperature', () => {
    expect(buildFormatters().formatTemp(-0.2)).toBe('0 °C');
  });

  it('shows no negative zero for a decimal', () => {
    expect(buildFormatters().formatDecimal(-0.04)).toBe('0');
  });
});

describe('times', () => {
  it.each([
    { start: '13:00', end: '17:00', is24Hour: true, expected: '13–17' },
    { start: '21:00', end: '24:00', is24Hour: true, expected: '21–24' },
    { start: '13:00', end: '17:00', is24Hour: false, expected: '1–5 PM' },
    { start: '09:00', end: '12:00', is24Hour: false, expected: '9 AM–12 PM' },
    { start: '09:00', end: '24:00', is24Hour: false, expected: '9 AM–12 AM' },
  ])('formats $start to $end in Athens as $expected', ({ start, end, is24Hour, expected }) => {
    const { formatHourRange } = buildFormatters({ is24Hour });

    expect(
      formatHourRange(`2027-07-10T${start}+03:00`, `2027-07-10T${end}+03:00`, 'Europe/Athens'),
    ).toBe(expected);
  });

  it.each([
    ['Europe/Athens', 'Local time, UTC+3'],
    ['Europe/Rome', null],
  ])('labels %s as %s on a phone in Berlin', (timeZone, expected) => {
    expect(buildFormatters({ deviceTimeZone: 'Europe/Berlin' }).formatZoneLabel(timeZone)).toBe(
      expected,
    );
  });

  it('names days by the date at the spot', () => {
    const { formatDay } = buildFormatters({ nowMs: Date.parse('2027-07-10T21:30Z') });
    const dates = ['2027-07-10', '2027-07-11', '2027-07-12', '2027-07-13'];

    expect(dates.map((date) => formatDay(date, 'Europe/Athens'))).toEqual([
      'Yesterday',
      'Today',
      'Tomorrow',
      'Tuesday',
    ]);
  });

  it.each([
    ['2027-07-10T12:03Z', 'just now'],
    ['2027-07-10T11:55Z', '5 min ago'],
    ['2027-07-10T10:10Z', '1 h ago'],
    ['2027-07-09T11:00Z', '1 day ago'],
    ['2027-07-07T11:00Z', '3 days ago'],
    ['2027-05-13T11:00Z', '8 weeks ago'],
    ['2027-03-01T11:00Z', '4 months ago'],
    ['2025-07-01T11:00Z', '2 years ago'],
  ])('formats the age of %s as "%s"', (time, expected) => {
    expect(buildFormatters({ nowMs: Date.parse('2027-07-10T12:00Z') }).formatAge(time)).toBe(
      expected,
    );
  });
});

describe('German', () => {
  const { formatDecimal, formatDirection, formatSpotRegion } = buildFormatters({ language: 'de' });

  it('uses a decimal comma', () => {
    expect(formatDecimal(1.46)).toBe('1,5');
  });

  it('abbreviates east as O', () => {
    expect(formatDirection(90)).toBe('O');
  });

  it('translates the region and the country', () => {
    expect(
      formatSpotRegion({
        region: 'Lake Garda',
        regionTranslations: { de: 'Gardasee' },
        country: 'IT',
      }),
    ).toBe('Gardasee, Italien');
  });
});
