import type { TFunction } from 'i18next';

import type { Formatters } from '../format/formatters';

/** Heights above chart datum. Null is an open bound. */
export interface TideRange {
  minM: number | null;
  maxM: number | null;
}

export const TIDE_FRACTION_DIGITS = 2;

/** "from 1.5 to 3 m" or "above 1.5 m"; null for a range without bounds. */
export function describeTideRange(
  { minM, maxM }: TideRange,
  t: TFunction,
  formatDecimal: Formatters['formatDecimal'],
): string | null {
  const [min, max] = [minM, maxM].map((heightM) =>
    heightM === null ? null : formatDecimal(heightM, TIDE_FRACTION_DIGITS),
  );
  if (min && max) return t('forecast.tide.between', { min, max });
  if (min) return t('forecast.tide.above', { min });
  return max ? t('forecast.tide.below', { max }) : null;
}
