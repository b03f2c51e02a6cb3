import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createForecast, fetchForecast } from '../../../test/fake-weather.ts';
import { createRasterDirectory, LAUNCH, writeRaster } from '../../../test/raster-files.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { createRasterClient } from '../../clients/raster-client.ts';
import { DAY_MS, HOUR_MS } from '../../domain/time.ts';
import { upsertStationHours } from '../learning/evidence-queries.ts';
import { refitSpot } from '../learning/refit.ts';
import { filterSpotsBySlug, updateStoredTerrain } from './batch.ts';

const server = setUpTestServer();

/** A cliff east of `LAUNCH`, which gives east wind a factor of 0.5. */
function createCliffRasters() {
  const directory = createRasterDirectory();
  writeRaster(`${directory}/elevation/tile.tif`, ({ lon }) => (lon > LAUNCH.lon ? 1000 : 0));
  return createRasterClient(directory);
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
    const before = await fetchForecast(server, spot);

    await updateStoredTerrain(server, createCliffRasters(), [spot]);

    const after = await fetchForecast(server, spot);
    expect(before.hours[12].adjWindKt).toBeLessThan(12);
    expect(after.hours[12].adjWindKt).toBeCloseTo(10, 0);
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
