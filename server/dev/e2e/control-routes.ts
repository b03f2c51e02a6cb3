import express, { Router } from 'express';
import { z } from 'zod';

import { executeStatement } from '../../src/db/database.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { createSession } from '../../src/features/auth/sessions.ts';
import { refreshSpots } from '../../src/features/forecasts/refresh.ts';
import { selectUserById } from '../../src/features/users/queries.ts';
import { jobs } from '../../src/jobs/job-list.ts';
import type { ControllableClock } from '../controllable-clock.ts';
import { requireSpotBySlug } from '../seed/lookups.ts';
import { TEST_LOGINS } from '../seed/users.ts';
import { dailyWindSchema, type FixedWeather } from './fixed-weather.ts';

const clockSchema = z.object({ time: z.iso.datetime() });
const sessionSchema = z.object({ login: z.enum(['rider', 'pro', 'moderator']) });

async function runJobByName(dependencies: Dependencies, name: string): Promise<void> {
  const job = jobs.find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No job has name=${name}`);
  await job.run(dependencies, new AbortController().signal);
}

export function createControlRouter(
  dependencies: Dependencies,
  clock: ControllableClock,
  fixedWeathers: FixedWeather[],
): Router {
  return Router()
    .use(express.json())
    .put('/clock', (request, response) => {
      clock.setTime(clockSchema.parse(request.body).time);
      response.status(204).end();
    })
    .post('/jobs/:name', async (request, response) => {
      await runJobByName(dependencies, request.params.name);
      response.status(204).end();
    })
    .post('/sessions', async (request, response) => {
      const { id } = TEST_LOGINS[sessionSchema.parse(request.body).login];
      const token = await createSession(dependencies, id);
      response.json({ token, user: await selectUserById(dependencies.database, id) });
    })
    .get('/spots/:slug', async (request, response) => {
      response.json(await requireSpotBySlug(dependencies, request.params.slug));
    })
    .put('/spots/:slug/weather', async (request, response) => {
      const spot = await requireSpotBySlug(dependencies, request.params.slug);
      fixedWeathers.push({ spot, dailyWind: dailyWindSchema.parse(request.body) });
      // A refresh alone would keep the hours and windows that have ended.
      for (const tableName of ['model_runs', 'session_windows']) {
        await executeStatement(dependencies.database, 'DELETE FROM ?? WHERE spot_id = ?', [
          tableName,
          spot.id,
        ]);
      }
      await refreshSpots(dependencies, [spot]);
      response.json(spot);
    });
}
