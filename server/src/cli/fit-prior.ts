import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { Command } from 'commander';
import { mapValues, round } from 'es-toolkit';

import { blendModelHour } from '../domain/forecast/blend.ts';
import { pairObservations } from '../domain/learning/samples.ts';
import {
  fitThermalPrior,
  type PriorTrainingSet,
  type ThermalPrior,
} from '../domain/learning/thermal-prior.ts';
import { THERMAL_PRIOR_URL } from '../features/learning/thermal-prior-file.ts';
import { resolveInvocationPath } from '../invocation-path.ts';
import { runEntryPoint } from '../process.ts';
import { createTimeZoneOption } from './csv/time-zone-option.ts';
import { backtestSite, formatErrors } from './sites/site-backtest.ts';
import { readSiteDirectory, SITE_DIRECTORY_HELP, type SiteData } from './sites/site-directory.ts';

interface FitPriorOptions {
  outputFile?: string;
  timeZone?: string;
}

function buildTrainingSet({
  name,
  site,
  modelHours,
  trainingObservations,
}: SiteData): PriorTrainingSet {
  const samples = pairObservations(trainingObservations, modelHours, site.timeZone)
    .filter(({ source }) => source !== 'voluntary')
    .flatMap(({ modelHour, windKt }) => {
      const hour = blendModelHour(modelHour, {});
      return hour ? { hour, windKt } : [];
    });
  if (samples.length === 0) {
    throw new Error(
      `No station or prompted observation before testStartTime has a forecast: site=${name}`,
    );
  }
  return { site, samples };
}

function fitSites(sites: SiteData[]): ThermalPrior {
  return mapValues(fitThermalPrior(sites.map(buildTrainingSet)), (value) => round(value, 3));
}

function printLeaveOneOutErrors(sites: SiteData[]): void {
  for (const heldOutSite of sites) {
    const prior = fitSites(sites.filter((site) => site !== heldOutSite));
    const { errors } = backtestSite({ ...heldOutSite, trainingObservations: [] }, prior);
    const title = `${heldOutSite.name} without reports, with a prior from the other sites`;
    console.log([title, ...formatErrors(errors)].join('\n'));
  }
}

async function runFitPrior(
  siteDirectories: string[],
  { outputFile = fileURLToPath(THERMAL_PRIOR_URL), timeZone }: FitPriorOptions,
): Promise<void> {
  const sites = await Promise.all(
    siteDirectories.map((directory) =>
      readSiteDirectory(resolveInvocationPath(directory), timeZone),
    ),
  );
  const thermalSites = sites.filter(({ site }) => site.thermal);
  if (thermalSites.length === 0) throw new Error('No site.json has "thermal": true');

  const prior = fitSites(thermalSites);
  await writeFile(outputFile, `${JSON.stringify(prior, null, 2)}\n`);
  console.log(`Wrote ${outputFile} from ${thermalSites.map(({ name }) => name).join(', ')}`);
  if (thermalSites.length > 1) printLeaveOneOutErrors(thermalSites);
}

runEntryPoint(async () => {
  await new Command('fit-prior')
    .description(
      "Fits the prior of new thermal spots on the thermal sites' observations before testStartTime, " +
        'and prints its leave-one-site-out error.',
    )
    .argument('<site-directory...>')
    .option('--output-file <file>', 'default: data/thermal-prior.json', resolveInvocationPath)
    .addOption(createTimeZoneOption())
    .addHelpText('after', SITE_DIRECTORY_HELP)
    .action(runFitPrior)
    .parseAsync();
});
