import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { Command } from 'commander';

import { loadThermalPrior } from '../features/learning/thermal-prior-file.ts';
import { resolveInvocationPath } from '../invocation-path.ts';
import { runEntryPoint } from '../process.ts';
import { createTimeZoneOption } from './csv/time-zone-option.ts';
import { backtestSite, formatErrors, type Prediction } from './sites/site-backtest.ts';
import { readSiteDirectory, SITE_DIRECTORY_HELP } from './sites/site-directory.ts';

interface BacktestOptions {
  outputDirectory: string;
  timeZone?: string;
}

function formatPredictions(predictions: Prediction[]): string {
  const lines = predictions.map(({ timeMs, windKt, gustKt }) =>
    [new Date(timeMs).toISOString(), windKt.toFixed(1), gustKt.toFixed(1)].join(','),
  );
  return ['time,windKt,gustKt', ...lines, ''].join('\n');
}

function assertUniqueNames(directories: string[]): void {
  const names = directories.map((directory) => path.basename(directory));
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName === undefined) return;
  throw new Error(`Two site directories would write the same output file: ${duplicateName}.csv`);
}

async function runBacktest(
  siteDirectories: string[],
  { outputDirectory, timeZone }: BacktestOptions,
): Promise<void> {
  const directories = siteDirectories.map(resolveInvocationPath);
  assertUniqueNames(directories);
  await mkdir(outputDirectory, { recursive: true });
  for (const directory of directories) {
    const siteData = await readSiteDirectory(directory, timeZone);
    const { name, trainingObservations } = siteData;
    const { fit, predictions, errors } = backtestSite(siteData, loadThermalPrior());
    await writeFile(path.join(outputDirectory, `${name}.csv`), formatPredictions(predictions));
    const title = `${name}: variant ${fit.variantId} from ${trainingObservations.length} observations`;
    console.log([title, ...formatErrors(errors)].join('\n'));
  }
}

runEntryPoint(async () => {
  await new Command('backtest')
    .description(
      'Re-fits each site on its observations before testStartTime and forecasts every later hour.',
    )
    .argument('<site-directory...>')
    .requiredOption(
      '--output-directory <directory>',
      'receives <site directory name>.csv',
      resolveInvocationPath,
    )
    .addOption(createTimeZoneOption())
    .addHelpText('after', SITE_DIRECTORY_HELP)
    .action(runBacktest)
    .parseAsync();
});
