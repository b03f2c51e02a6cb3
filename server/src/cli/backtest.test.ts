import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';

import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { writeTemporaryFiles } from '../../test/temporary-files.ts';

const TIMES = range(10, 30).map((day) => `2026-07-${day}T12:00:00.000Z`);

/** Writes 20 days on which the model gives 6 kt and the station measures 16 kt. */
function writeSite(overrides) {
  const site = { lat: 45.9, lon: 10.9, timeZone: 'Europe/Rome', thermal: false, ...overrides };
  return writeTemporaryFiles({
    'site.json': JSON.stringify(site),
    'forecasts.csv': ['time,model,windKt', ...TIMES.map((time) => `${time},icon,6`)].join('\n'),
    'observations.csv': ['time,windKt', ...TIMES.map((time) => `${time},16`)].join('\n'),
  });
}

/** Runs a command as `npm --prefix server run` does when it is called in `directory`. */
async function runCommand(name, directory, commandArguments) {
  const scriptPath = join(import.meta.dirname, `${name}.ts`);
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', scriptPath, ...commandArguments],
    { env: { ...process.env, INIT_CWD: directory } },
  );
  return stdout;
}

describe('backtest', () => {
  it("prints its error beside the raw model's on the last 40% of the observations", async () => {
    const output = await runCommand('backtest', writeSite(), ['--output-directory', 'output', '.']);

    expect(output).toMatch(/Whitecap +MAE [01]\.\d\d kt on 8 observations/);
    expect(output).toMatch(/icon +MAE 10\.00 kt on 8 observations/);
  });

  it('writes every hour from testStartTime without training on it', async () => {
    const directory = writeSite({ testStartTime: TIMES[0] });

    await runCommand('backtest', directory, ['--output-directory', 'output', '.']);

    const content = readFileSync(join(directory, 'output', `${basename(directory)}.csv`), 'utf8');
    expect(content.trim().split('\n')).toEqual([
      'time,windKt,gustKt',
      ...TIMES.map((time) => `${time},6.0,8.4`),
    ]);
  });
});

describe('fit-prior', () => {
  it('writes positive coefficients for a thermal site with more wind than its model', async () => {
    const directory = writeSite({ thermal: true });

    await runCommand('fit-prior', directory, ['--output-file', 'prior.json', '.']);

    const prior = JSON.parse(readFileSync(join(directory, 'prior.json'), 'utf8'));
    expect(Math.min(prior.heatingKt, prior.gustExcessFraction)).toBeGreaterThan(0);
  });
});
