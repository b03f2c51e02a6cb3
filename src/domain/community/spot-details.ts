import { TIDE_FRACTION_DIGITS, type TideRange } from '../forecast/tide-range-text';
import { parseDecimalInput } from '../format/decimal-input';
import type { Formatters } from '../format/formatters';

/** In display order. */
export const DETAIL_FIELDS = ['tide', 'entry', 'height', 'parking', 'showers', 'other'] as const;
export type DetailField = (typeof DETAIL_FIELDS)[number];

// The server's limits.
export const MAX_DETAIL_LENGTH = 500;
export const MAX_TIDE_HEIGHT_M = 6;
const MIN_TIDE_HEIGHT_M = -1;

export const TIDE_BOUNDS = ['minM', 'maxM'] as const;
type TideBound = (typeof TIDE_BOUNDS)[number];

/** A range for the tide field, and text for the others. */
export type DetailValue = string | TideRange;
export type TideInput = Record<TideBound, string>;
/** A `DetailValue` as the user types it. */
export type DetailInput = string | TideInput;

export type DetailErrors = Partial<
  Record<'text' | TideBound, 'tooLong' | 'invalidHeight' | 'invertedRange'>
>;

export function formatDetailInput(
  value: DetailValue,
  formatDecimal: Formatters['formatDecimal'],
): DetailInput {
  if (typeof value === 'string') return value;
  const formatHeight = (heightM: number | null): string =>
    heightM === null ? '' : formatDecimal(heightM, TIDE_FRACTION_DIGITS);
  return { minM: formatHeight(value.minM), maxM: formatHeight(value.maxM) };
}

function parseHeightM(text: string): number | null {
  return parseDecimalInput(text.trim().replace(/m$/i, ''));
}

/** Expects an `input` without errors. An empty height is an open bound. */
export function parseDetailInput(input: DetailInput): DetailValue {
  if (typeof input === 'string') return input.trim();
  return { minM: parseHeightM(input.minM), maxM: parseHeightM(input.maxM) };
}

function isHeightValid(text: string): boolean {
  const heightM = parseHeightM(text);
  if (heightM === null) return text.trim() === '';
  return heightM >= MIN_TIDE_HEIGHT_M && heightM <= MAX_TIDE_HEIGHT_M;
}

/** Returns null for valid `input`. */
export function findDetailErrors(input: DetailInput): DetailErrors | null {
  if (typeof input === 'string') {
    return input.trim().length > MAX_DETAIL_LENGTH ? { text: 'tooLong' } : null;
  }
  const invalidBound = TIDE_BOUNDS.find((bound) => !isHeightValid(input[bound]));
  if (invalidBound) return { [invalidBound]: 'invalidHeight' };
  const isOrdered =
    (parseHeightM(input.minM) ?? -Infinity) < (parseHeightM(input.maxM) ?? Infinity);
  return isOrdered ? null : { maxM: 'invertedRange' };
}
