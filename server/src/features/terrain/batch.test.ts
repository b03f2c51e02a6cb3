import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createForecast, fetchForecast } from '../../../test/fake-weather.ts';
import { createRasterDirectory, LAUNCH, writeRaster } from '../../../test/raster-files.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { createRasterClient } from '../../clients/raster-client.ts';
import { DAY_MS, HOUR_MS } from '../../domain/time.ts';
import { recomputeForecast } from '../forecasts/recompute.ts';
import { upsertStationHours } from '../learning/evidence-queries.ts';
import { refitSpot } from '../learning/refit.ts';
import { filterSpotsBySlug, updateStoredTerrain } from './batch.ts';
import { loadBundledTerrain } from './bundled-terrain.ts';

const server = setUpTestServer();

/** A cliff east of `LAUNCH`, which gives east wind a factor of 0.5. */
function createCliffRasters() {
  const directory = createRasterDirectory();
  writeRaster(`${directory}/elevation/tile.tif`, ({ lon }) => (lon > LAUNCH.lon ? 1000 : 0));
  return createRasterClient(directory);
}

/** The models give 20 kt from the east, where a station has measured 10 kt for two weeks. */
async function createSpotWithLearnedShelter() {
  const spot = await createSpot(server, LAUNCH);
  for (let dayIndex = 0; dayIndex < 14; dayIndex++) {
    await createForecast(server, spot, () => ({ windKt: 20, dirDeg: 90 }));
    const startMs = server.clock.getTime().getTime();
    const stationHours = range(startMs, startMs + DAY_MS, HOUR_MS).map((timeMs) => ({
      timeMs,
      windKt: 10,
      gustKt: null,
    }));
    await upsertStationHours(server.database, spot.id, stationHours);
    server.clock.advanceTime(DAY_MS);
  }
  await refitSpot(server, spot.id);
  return spot;
}

describe('updateStoredTerrain', () => {
  it('applies new factors to a forecast that was already served', async () => {
    const spot = await createSpot(server, LAUNCH);
    await createForecast(server, spot, () => ({ windKt: 20, dirDeg: 90 }));
    await fetchForecast(server, spot);

    await updateStoredTerrain(server, createCliffRasters(), [spot]);

    const { hours } = await fetchForecast(server, spot);
    expect(hours[12]).toMatchObject({ windKt: 20, adjWindKt: 10 });
  });

  it('does not count shelter twice when learning has already found it', async () => {
    const spot = await createSpotWithLearnedShelter();
    const before = await fetchForecast(server, spot);

    await updateStoredTerrain(server, createCliffRasters(), [spot]);

    const after = await fetchForecast(server, spot);
    expect(before.hours[12].adjWindKt).toBeLessThan(12);
    expect(after.hours[12].adjWindKt).toBeCloseTo(10, 0);
  });
});

describe('factors that are stored without a re-fit', () => {
  it('leave the learned wind unchanged', async () => {
    const spot = await createSpotWithLearnedShelter();
    const before = await fetchForecast(server, spot);
    const factors = Array(36).fill(0.5);

    await loadBundledTerrain(server.database, [
      { spotId: spot.id, factors, hasLandCover: false, elevationResolutionM: 30 },
    ]);
    await recomputeForecast(server, spot.id);

    const after = await fetchForecast(server, spot);
    expect(after.hours[12].adjWindKt).toBe(before.hours[12].adjWindKt);
  });
});

describe('filterSpotsBySlug', () => {
  const spots = [{ slug: 'torbole' }, { slug: 'domaso' }];

  it('returns every spot for no slugs', () => {
    expect(filterSpotsBySlug(spots, [])).toEqual(spots);
  });

  it('ignores case', () => {
    expect(filterSpotsBySlug(spots, ['Torbole'])).toEqual([{ slug: 'torbole' }]);
  });

  it('names an unknown slug', () => {
    expect(() => filterSpotsBySlug(spots, ['torbole', 'tobole'])).toThrow('slug=tobole');
  });
});
