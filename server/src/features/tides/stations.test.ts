import { meanBy, uniq, windowed, zip } from 'es-toolkit';
import { expect, it } from 'vitest';

import { predictTideExtremes } from '../../domain/tide/prediction.ts';
import { computeUsableTideShare } from '../../domain/tide/usable-range.ts';
import { MINUTE_MS } from '../../domain/time.ts';
import { readCatalogue } from '../spots/catalogue-files.ts';
import { getEstimatedTideRange, getTideStation } from './stations.ts';

const catalogue = await readCatalogue();
const tidalSlugs = catalogue.filter(({ isTidal }) => isTidal).map(({ slug }) => slug);

const parseRange = (start, end) => ({ startMs: Date.parse(start), endMs: Date.parse(end) });

it('pins a station to every tidal spot of the catalogue and to no other', () => {
  const slugsWithStation = catalogue.map(({ slug }) => slug).filter(getTideStation);

  expect(slugsWithStation).toEqual(tidalSlugs);
});

it('predicts the first tides of 2025 at Cuxhaven within 15 minutes of the BSH on average', () => {
  const officialTimesMs = ['00:35', '07:30', '13:02', '19:45'].map((time) =>
    Date.parse(`2025-01-01T${time}Z`),
  );

  const extremes = predictTideExtremes(
    getTideStation('cuxhaven-sahlenburg'),
    parseRange('2025-01-01', '2025-01-02'),
  );

  const meanErrorMs = meanBy(zip(extremes, officialTimesMs), ([{ timeMs }, officialMs]) =>
    Math.abs(timeMs - officialMs),
  );
  expect(meanErrorMs).toBeLessThan(15 * MINUTE_MS);
});

it('alternates high and low water through the weak neap tides of the Adriatic', () => {
  const extremes = predictTideExtremes(
    getTideStation('caorle'),
    parseRange('2027-01-01', '2028-01-01'),
  );

  const transitions = windowed(extremes, 2).map(
    ([first, second]) => `${first.type}-${second.type}`,
  );
  expect(uniq(transitions).sort()).toEqual(['high-low', 'low-high']);
});

it.each(tidalSlugs.filter(getEstimatedTideRange))(
  'estimates that %s is usable for 0.3 to 0.8 of the time',
  (slug) => {
    const share = computeUsableTideShare(
      getTideStation(slug),
      parseRange('2027-07-01', '2027-07-30'),
      getEstimatedTideRange(slug),
    );

    expect(share).toBeGreaterThan(0.3);
    expect(share).toBeLessThan(0.8);
  },
);
