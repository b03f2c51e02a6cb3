import { DateTime } from 'luxon';

import { CellError, type CellParser } from './csv-file.ts';

const MISSING_VALUE_PATTERN = /^(|-|na|#?n\/a|nan|null|none)$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

const TIME_EXAMPLE = '2026-07-01T14:00:00Z';
const YEAR_FIRST_PATTERN =
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)[T\s]+(?<time>.+)$/i;
const DOTTED_DAY_FIRST_PATTERN =
  /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})[T,\s]+(?<time>.+)$/i;
const AMBIGUOUS_DATE_PATTERN = /^\d\d?[-/]\d\d?[-/]\d/;
const OFFSET_PATTERN = /(Z|[+-]\d\d(:?\d\d)?)$/i;

/** Returns a parser of numbers in `[min, max]` with a decimal point or a decimal comma. */
export function createNumberParser(min: number, max: number): CellParser<number | null> {
  return (text, delimiter) => {
    if (MISSING_VALUE_PATTERN.test(text)) return null;
    if (!DECIMAL_PATTERN.test(text)) {
      throw new CellError('is not a number; expected no unit and no thousands separator');
    }
    const value = Number(text.replace(',', '.'));
    const hasDecimalPoint = delimiter === ',' && text.includes('.');
    if (!hasDecimalPoint && THOUSANDS_PATTERN.test(text) && value * 1000 <= max) {
      throw new CellError('is ambiguous; remove the thousands separator or round to two decimals');
    }
    if (value < min || value > max) throw new CellError(`is outside the range ${min} to ${max}`);
    return value;
  };
}

export const parseSpeedKt = createNumberParser(0, 200);

function convertToIsoTime(text: string): string {
  if (AMBIGUOUS_DATE_PATTERN.test(text)) {
    throw new CellError(`has an ambiguous order of day and month; write it as ${TIME_EXAMPLE}`);
  }
  const match = YEAR_FIRST_PATTERN.exec(text) ?? DOTTED_DAY_FIRST_PATTERN.exec(text);
  const { year, month, day, time } = match?.groups ?? {};
  if (!year || !month || !day || !time) {
    throw new CellError(`is not a date and time such as ${TIME_EXAMPLE}`);
  }
  const isoTime = time
    .replaceAll(/\s/g, '')
    .replace(/^\d:/, '0$&')
    .replace(/(UTC|GMT)$/i, 'Z');
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}T${isoTime}`;
}

/** Returns epoch milliseconds. A time without a UTC offset requires `timeZone`. */
export function parseTimeMs(text: string, timeZone?: string): number {
  const isoTime = convertToIsoTime(text);
  const parsedTime = DateTime.fromISO(isoTime, { zone: 'utc' });
  if (!parsedTime.isValid) throw new CellError(`is not a valid time such as ${TIME_EXAMPLE}`);
  if (OFFSET_PATTERN.test(isoTime)) return parsedTime.toMillis();

  if (timeZone === undefined) {
    throw new CellError('has no UTC offset; append one such as Z or +02:00, or pass --time-zone');
  }
  const localTime = parsedTime.setZone(timeZone, { keepLocalTime: true });
  if (localTime.hour !== parsedTime.hour || localTime.getPossibleOffsets().length > 1) {
    throw new CellError(
      `is skipped or repeated by daylight saving in ${timeZone}; append its UTC offset`,
    );
  }
  return localTime.toMillis();
}
