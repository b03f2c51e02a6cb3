import { Command } from 'commander';

import { createOpenMeteoClient } from '../clients/open-meteo-client.ts';
import { configSchema, parseConfig } from '../config.ts';
import type { SpotFit } from '../domain/learning/spot-fit.ts';
import { MINUTE_MS, systemClock } from '../domain/time.ts';
import { MAX_STATION_HOUR_COUNT } from '../features/learning/evidence-queries.ts';
import { selectSpotFit } from '../features/learning/queries.ts';
import { refitSpot } from '../features/learning/refit.ts';
import { importStationHours } from '../features/learning/station-import.ts';
import { readCatalogue } from '../features/spots/catalogue-files.ts';
import { requireSpot } from '../features/spots/queries.ts';
import { resolveInvocationPath } from '../invocation-path.ts';
import { runEntryPoint } from '../process.ts';
import { readObservationsFile } from './csv/observations-file.ts';
import { createTimeZoneOption } from './csv/time-zone-option.ts';
import { runWithDatabase } from './run-with-database.ts';

/** The response holds every model's values from the first observation until today. */
const BACKFILL_TIMEOUT_MS = 5 * MINUTE_MS;

const HELP = `
Columns: time, windKt; optional gustKt. Several readings in one hour are merged.

Environment:
  DATABASE_URL     the server's database
  WEATHER_API_URL  an Open-Meteo server that has the models' past values`;

interface ImportOptions {
  spot: string;
  timeZone?: string;
}

async function findSpotId(slugOrId: string): Promise<string> {
  const key = slugOrId.trim().toLowerCase();
  const entry = (await readCatalogue()).find(({ id, slug }) => slug === key || id === key);
  if (!entry) throw new Error(`No spot in data/spots has this slug or id: spot=${slugOrId}`);
  return entry.id;
}

function formatFit({ variantId, accuracy }: SpotFit): string {
  if (!accuracy) return `Variant ${variantId}; too few observations to measure the error`;
  return `Variant ${variantId}; held-out MAE ${accuracy.maeKt} kt, plain blend ${accuracy.blendMaeKt} kt`;
}

async function runImport(filePath: string, options: ImportOptions): Promise<void> {
  const config = parseConfig(
    configSchema.pick({ DATABASE_URL: true, WEATHER_API_URL: true }),
    process.env,
  );
  const spotId = await findSpotId(options.spot);
  const stationHours = await readObservationsFile(filePath, options.timeZone);

  const clock = systemClock;
  const weather = createOpenMeteoClient({
    baseUrl: config.WEATHER_API_URL,
    clock,
    timeoutMs: BACKFILL_TIMEOUT_MS,
  });
  await runWithDatabase(config, async (database) => {
    const spot = await requireSpot(database, spotId);
    const storedCount = await importStationHours({ database, clock, weather }, spot, stationHours);
    console.log(`${spot.name}: stored ${storedCount} of ${stationHours.length} hours`);
    if (storedCount < stationHours.length) {
      console.log(
        `The others have no model values or precede the latest ${MAX_STATION_HOUR_COUNT}`,
      );
    }
    await refitSpot({ database, clock }, spotId);
    const fit = await selectSpotFit(database, spotId);
    if (fit) console.log(formatFit(fit));
  });
}

runEntryPoint(async () => {
  await new Command('import-observations')
    .description(
      "Loads a station's observations for one spot, backfills their model values and re-fits the spot.",
    )
    .argument('<file>', 'CSV file', resolveInvocationPath)
    .requiredOption('--spot <slug>', 'slug or id of the spot, such as torbole')
    .addOption(createTimeZoneOption())
    .addHelpText('after', HELP)
    .action(runImport)
    .parseAsync();
});
