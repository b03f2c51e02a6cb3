import { Command } from 'commander';

import { createRasterClient, type RasterClient } from '../clients/raster-client.ts';
import { configSchema, parseConfig } from '../config.ts';
import { systemClock } from '../domain/time.ts';
import { readCatalogue } from '../features/spots/catalogue-files.ts';
import {
  filterSpotsBySlug,
  updateBundledTerrain,
  updateStoredTerrain,
} from '../features/terrain/batch.ts';
import { formatTerrainReport, type SpotReport } from '../features/terrain/report.ts';
import type { TerrainSpot } from '../features/terrain/service.ts';
import { runEntryPoint } from '../process.ts';
import { runWithDatabase } from './run-with-database.ts';

const ENVIRONMENT_HELP = `
Environment:
  TERRAIN_DATA_DIRECTORY  holds elevation/ and land-cover/ with GeoTIFFs in EPSG:4326;
                          start with an empty directory to list every tile
  DATABASE_URL            required unless --update-data-file is given`;

function updateDatabase(rasters: RasterClient, spots: TerrainSpot[]): Promise<SpotReport[]> {
  const config = parseConfig(configSchema.pick({ DATABASE_URL: true }), process.env);
  return runWithDatabase(config, (database) =>
    updateStoredTerrain({ database, clock: systemClock }, rasters, spots),
  );
}

runEntryPoint(async () => {
  const command = new Command('compute-terrain')
    .description(
      'Computes terrain factors, updates the forecasts that they change, and lists the missing tiles.',
    )
    .argument('[slug...]', 'spots to compute (default: the whole catalogue)')
    .option('--update-data-file', 'write data/terrain-factors.json instead of the database')
    .addHelpText('after', ENVIRONMENT_HELP)
    .parse();
  const { updateDataFile } = command.opts<{ updateDataFile?: boolean }>();
  const { TERRAIN_DATA_DIRECTORY } = parseConfig(
    configSchema.pick({ TERRAIN_DATA_DIRECTORY: true }).required(),
    process.env,
  );

  const rasters = createRasterClient(TERRAIN_DATA_DIRECTORY);
  const spots = filterSpotsBySlug(await readCatalogue(), command.args);
  const reports = updateDataFile
    ? await updateBundledTerrain(rasters, spots)
    : await updateDatabase(rasters, spots);
  console.log(formatTerrainReport(reports));
});
