import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createUser, insertRow } from '../../../test/factories.ts';
import { createFakeWeather, fetchForecast } from '../../../test/fake-weather.ts';
import { buildReports } from '../../../test/learning-builders.ts';
import { createSpot } from '../../../test/spot-factory.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { executeStatement, selectRows } from '../../db/database.ts';
import { DAY_MS } from '../../domain/time.ts';
import { insertArchivedModelHours } from '../forecasts/archive-queries.ts';
import { refreshSpots } from '../forecasts/refresh.ts';
import { replaceTerrainRecord } from '../terrain/queries.ts';
import { refitSpotsJob } from './jobs.ts';
import { selectSpotFit } from './queries.ts';

const server = setUpTestServer(() => ({
  weather: createFakeWeather(() => ({ ecmwf_ifs: { windKt: 6 } })),
}));

/** Stores one report of 16 kt a day, each by another user, for hours forecast at 6 kt. */
async function insertReports(spot, reportCount) {
  const reports = buildReports(reportCount, () => ({ models: { ecmwf_ifs: 6 }, windKt: 16 }));
  await insertArchivedModelHours(
    server.database,
    spot.id,
    reports.map(({ modelHour }) => modelHour),
  );
  for (const { timeMs, windKt } of reports) {
    const { id: userId } = await createUser(server);
    const time = new Date(timeMs);
    await insertRow(server, 'wind_reports', {
      id: randomUUID(),
      spotId: spot.id,
      userId,
      time,
      windKt,
      createdAt: time,
    });
  }
}

async function createReportedSpot(overrides) {
  const spot = await createSpot(server, overrides);
  await insertReports(spot, 8);
  return spot;
}

async function createRatedSpot() {
  const spot = await createSpot(server);
  const weather = createFakeWeather(() => ({
    ecmwf_ifs: { windKt: 22 },
    dwd_icon_d2: { windKt: 16 },
  }));
  await refreshSpots({ ...server, weather }, [spot]);
  const [window] = (await fetchForecast(server, spot)).windows;
  server.clock.setTime(window.end);
  await insertRow(server, 'forecast_ratings', {
    id: randomUUID(),
    spotId: spot.id,
    sport: 'windsurf',
    windowStart: new Date(window.start),
    stars: 5,
    ratedAt: server.clock.getTime(),
  });
  return spot;
}

describe('the re-fit job', () => {
  it('changes the variant and the forecast of guests after a week of posted reports', async () => {
    const spot = await createSpot(server);
    const users = await Promise.all(range(4).map(() => createUser(server)));
    await refreshSpots(server, [spot]);
    for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
      server.clock.advanceTime(DAY_MS);
      await refreshSpots(server, [spot]);
      for (const user of users) {
        await server.api
          .post(`/spots/${spot.id}/reports`)
          .set(user.headers)
          .send({ id: randomUUID(), time: server.clock.getTime(), windKt: 16 })
          .expect(201);
      }
    }

    await server.runJob(refitSpotsJob);

    const forecast = await fetchForecast(server, spot);
    const currentHour = forecast.hours.find(({ time }) => time === '2027-07-22T08:00:00.000Z');
    expect(forecast.variantId).toBe('linear');
    expect(forecast.learning).toMatchObject({ reportCount: 28, accuracy: { blendMaeKt: 10 } });
    expect(currentHour.adjWindKt).toBeGreaterThan(14);
  });

  it('stores the score of each variant that has enough reports', async () => {
    const spot = await createReportedSpot();

    await server.runJob(refitSpotsJob);

    const { variantScores } = await selectSpotFit(server.database, spot.id);
    expect(Object.keys(variantScores).toSorted()).toEqual(['linear', 'prior', 'weighted']);
  });

  it('strengthens the model that led a five-star window', async () => {
    const spot = await createRatedSpot();

    await server.runJob(refitSpotsJob);

    const { modelMix } = await fetchForecast(server, spot);
    expect(modelMix.ecmwf_ifs).toBeGreaterThan(modelMix.dwd_icon_d2);
  });

  it('does not compound a rating in a later re-fit', async () => {
    const spot = await createRatedSpot();
    await server.runJob(refitSpotsJob);
    const firstFit = await selectSpotFit(server.database, spot.id);
    await insertReports(spot, 1);

    await server.runJob(refitSpotsJob);

    const secondFit = await selectSpotFit(server.database, spot.id);
    expect(secondFit.evidenceHash).not.toBe(firstFit.evidenceHash);
    expect(secondFit.modelMix).toEqual(firstFit.modelMix);
  });

  it('skips a spot without new evidence', async () => {
    await createReportedSpot();
    const firstRunAt = server.clock.getTime();
    await server.runJob(refitSpotsJob);
    server.clock.advanceTime(DAY_MS);

    await server.runJob(refitSpotsJob);

    const rows = await selectRows(server.database, 'SELECT fitted_at AS fittedAt FROM spot_fits');
    expect(rows).toEqual([{ fittedAt: firstRunAt }]);
  });

  it('re-fits a spot whose terrain factors changed', async () => {
    const spot = await createReportedSpot();
    await server.runJob(refitSpotsJob);
    const firstFit = await selectSpotFit(server.database, spot.id);
    await replaceTerrainRecord(server.database, spot.id, {
      factors: Array(36).fill(0.7),
      origin: 'computed',
      hasLandCover: false,
      elevationResolutionM: 30,
    });

    await server.runJob(refitSpotsJob);

    expect((await selectSpotFit(server.database, spot.id)).correction).not.toEqual(
      firstFit.correction,
    );
  });

  it('logs a failing spot and continues with the next one', async () => {
    const corruptSpot = await createReportedSpot({ id: '00000000-0000-4000-8000-000000000000' });
    const nextSpot = await createReportedSpot();
    await executeStatement(
      server.database,
      "UPDATE archived_model_hours SET values_by_model = 'null' WHERE spot_id = ?",
      [corruptSpot.id],
    );

    await server.runJob(refitSpotsJob);

    expect(server.logLines.find((line) => line.includes('Re-fit failed'))).toContain(
      corruptSpot.id,
    );
    expect((await selectSpotFit(server.database, nextSpot.id)).variantId).toBe('linear');
  });

  it('stores nothing after the signal aborts', async () => {
    const spot = await createReportedSpot();

    await refitSpotsJob.run(server, AbortSignal.abort());

    expect(await selectSpotFit(server.database, spot.id)).toBeUndefined();
  });
});
