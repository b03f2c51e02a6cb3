import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { range } from 'es-toolkit';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { floorToHourMs, HOUR_MS, SECOND_MS } from '../../src/domain/time.ts';
import { createJsonHandler, stallResponse, startLocalHttpServer } from '../local-http-server.ts';
import { startLocalSmtpServer } from '../local-smtp-server.ts';

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../..');

/** A test starts the whole server up to twice. */
export const PROCESS_TEST_OPTIONS = { timeout: 90_000 };

export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 60_000, interval: 20 });
}

export async function createEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Answers an Open-Meteo request with 20 kt at every location for the next 6 hours. */
export function sendSteadyWind(response, { url }) {
  const startMs = floorToHourMs(Date.now());
  const time = range(6).map((hourOffset) => (startMs + hourOffset * HOUR_MS) / SECOND_MS);
  const hourly = { time, wind_speed_10m_ecmwf_ifs: time.map(() => 20) };
  const latitudes = url.searchParams.get('latitude').split(',');
  createJsonHandler(latitudes.map(() => ({ hourly })))(response);
}

/**
 * Runs the compiled server in a child process that ends with the current test, with loopback SMTP
 * and weather servers. The weather server stalls by default, which saves the work of a refresh.
 */
export async function spawnServerProcess(variables, handleWeatherRequest = stallResponse) {
  const weatherServer = await startLocalHttpServer(handleWeatherRequest);
  const smtpServer = await startLocalSmtpServer();
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_DIRECTORY,
    env: {
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      SESSION_SECRET: 's'.repeat(32),
      WEATHER_API_URL: weatherServer.baseUrl,
      SMTP_URL: smtpServer.url,
      MAIL_FROM: 'codes@example.com',
      ...variables,
    },
  });
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  const exitResult = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );

  function stopProcess(signal) {
    child.kill(signal);
    return exitResult;
  }
  onTestFinished(() => stopProcess('SIGKILL'));

  const getLogEntries = (message) => logEntries.filter(({ msg }) => msg === message);
  return {
    weatherRequests: weatherServer.requests,
    mails: smtpServer.mails,
    getLogEntries,
    stopProcess,
    waitForExit: () => exitResult,
    waitForJob: (name) =>
      waitUntil(() => getLogEntries('Job finished').some(({ job }) => job === name)),
    waitForLogEntry: (message) =>
      waitUntil(async () => {
        if (child.exitCode !== null) throw new Error((await exitResult).stderr);
        return getLogEntries(message)[0];
      }),
  };
}

/** Spawns the server and waits until it listens. */
export async function startServerProcess(variables, handleWeatherRequest) {
  const serverProcess = await spawnServerProcess(variables, handleWeatherRequest);
  const { port } = await serverProcess.waitForLogEntry('Server listening');
  const url = `http://127.0.0.1:${port}`;
  return { ...serverProcess, url, api: supertest(url) };
}
