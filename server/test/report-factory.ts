import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';

import { insertRow } from './factories.ts';

/** Inserts reports with the same column `values`, without the API's limits. Returns their ids. */
export async function createReports(dependencies, reportCount, values) {
  const now = dependencies.clock.getTime();
  const ids = range(reportCount).map(() => randomUUID());
  for (const id of ids) {
    const row = { id, time: now, windKt: 18, createdAt: now, ...values };
    await insertRow(dependencies, 'wind_reports', row);
  }
  return ids;
}
