import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Session } from '@/services/account/session-store';
import type { ApiSchemas } from '@/services/api/api-client';

import { PROJECT_DIRECTORY } from './environment';

/** The time at which the server's clock starts: a Thursday, 09:41 in Berlin. */
export const START_TIME = '2027-07-15T07:41:00Z';

export type TestLogin = 'rider' | 'pro' | 'moderator';
type Spot = ApiSchemas['Spot'];

/** The same wind on every day: a base value, and periods `[startHour, endHour)` in local time. */
interface DailyWind {
  windKt: number;
  gustKt: number;
  dirDeg?: number;
  periods?: {
    startHour: number;
    endHour: number;
    windKt: number;
    gustKt: number;
    weatherCode?: number;
  }[];
}

export type TestServer = ReturnType<typeof createTestServer>;

export function createTestServer(url: string) {
  /** Resolves to the JSON body, and rejects unless the status is 2xx. */
  async function sendRequest(method: string, route: string, body?: object, headers = {}) {
    const response = await fetch(url + route, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${route} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  return {
    url,
    sendRequest,
    runJob: (name: string) => sendRequest('POST', `/dev/jobs/${name}`),
    createSession: (login: TestLogin): Promise<Session> =>
      sendRequest('POST', '/dev/sessions', { login }),
    getSpot: (slug: string): Promise<Spot> => sendRequest('GET', `/dev/spots/${slug}`),
    setWeather: (slug: string, dailyWind: DailyWind): Promise<Spot> =>
      sendRequest('PUT', `/dev/spots/${slug}/weather`, dailyWind),
  };
}

export async function spawnServer() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/e2e-main.ts'], {
    cwd: path.join(PROJECT_DIRECTORY, 'server'),
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  async function stopServer() {
    child.kill('SIGTERM');
    await exit;
  }

  const outputLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      outputLines.push(line);
      if (line.startsWith('API_URL=')) resolve(line.slice('API_URL='.length));
    });
    child.once('close', (exitCode) => {
      reject(new Error(`The server exited with code ${exitCode}:\n${outputLines.join('\n')}`));
    });
  });
  return { url, stopServer };
}
