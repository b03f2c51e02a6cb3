import type { Queryable } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { SPORTS } from '../../domain/enums.ts';
import { computeWeatherDays, gradeDay } from '../../domain/forecast/engine.ts';
import { getLocalDate } from '../../domain/local-time.ts';
import { extractSummaryFacts } from '../../domain/summary/facts.ts';
import { replaceSummaryFacts } from '../summaries/queries.ts';
import { formatSharedFields, formatSportFields, predictHourlyTidesM } from './forecast-format.ts';
import { loadForecastInputs } from './inputs.ts';
import { upsertComputedForecasts } from './queries.ts';
import { selectModelRun, type StoredModelRun } from './run-queries.ts';
import { renewForecastVersion } from './state-queries.ts';
import {
  deleteUnendedWindows,
  insertSessionWindows,
  selectStoredWindows,
} from './window-queries.ts';

/** Computes and stores every sport's forecast. `transaction` must hold the spot's forecast lock. */
export async function publishForecast(
  transaction: Queryable,
  spotId: string,
  run: StoredModelRun,
  now: Date,
): Promise<void> {
  const inputs = await loadForecastInputs(transaction, spotId);
  const { spot, spotModel, tide } = inputs;
  const frozenWindows = await selectStoredWindows(transaction, {
    spotIds: [spotId],
    date: getLocalDate(now.getTime(), spot.timeZone),
    endedBy: now,
  });

  const weatherDays = computeWeatherDays(run.hours, spotModel, now.getTime());
  const sharedFields = formatSharedFields(inputs, run, weatherDays, now.getTime());
  const tidesM = predictHourlyTidesM(inputs, weatherDays);
  const gradedSports = SPORTS.map((sport) => {
    const context = { sport, site: spot, fetchedAtMs: run.fetchedAtMs, tide, frozenWindows };
    return { sport, days: weatherDays.map((day) => gradeDay(day, context)) };
  });

  const windows = gradedSports.flatMap(({ days }) => days.flatMap((day) => day.windows));
  await deleteUnendedWindows(transaction, spotId, now);
  await insertSessionWindows(transaction, spotId, windows);

  const dayFacts = gradedSports.flatMap(({ sport, days }) =>
    days.map((day) => ({
      sport,
      date: day.date,
      facts: extractSummaryFacts(day, spot.timeZone, now.getTime()),
    })),
  );
  await replaceSummaryFacts(transaction, spotId, dayFacts, now);

  const forecasts = gradedSports.map(({ sport, days }) => ({
    ...formatSportFields(spotId, sport, days, tidesM),
    ...sharedFields,
  }));
  // Last, because it blocks the forecasts of all other spots until the commit.
  await upsertComputedForecasts(transaction, spotId, forecasts);
}

/**
 * Recomputes a forecast from its stored model run. Call it after committing a change to the spot's
 * fit, terrain or usable tide range. A spot without a run is left to its first refresh.
 */
export async function recomputeForecast(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  spotId: string,
): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await renewForecastVersion(transaction, spotId);
    const run = await selectModelRun(transaction, spotId);
    if (run) await publishForecast(transaction, spotId, run, clock.getTime());
  });
}
