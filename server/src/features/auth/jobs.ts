import { executeStatement } from '../../db/database.ts';
import type { Job } from '../../jobs/job.ts';

const EXPIRING_TABLES = ['sign_in_codes', 'sign_in_nonces', 'sessions', 'rate_limits'];

export const pruneSignInDataJob: Job = {
  name: 'prune-sign-in-data',
  schedule: '23 * * * *',
  async run({ clock, database }) {
    for (const tableName of EXPIRING_TABLES) {
      const sql = 'DELETE FROM ?? WHERE expires_at <= ?';
      await executeStatement(database, sql, [tableName, clock.getTime()]);
    }
  },
};

export const authJobs: Job[] = [pruneSignInDataJob];
