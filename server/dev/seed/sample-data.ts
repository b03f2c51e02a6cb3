import type { Dependencies } from '../../src/dependencies.ts';
import { seedChats } from './chat.ts';
import { seedCheckIns } from './check-ins.ts';
import { seedDetails } from './details.ts';
import { seedLearnedSpots } from './learning.ts';
import { seedEndedWindows, seedRecentReports } from './reports.ts';
import { seedUsers } from './users.ts';

/** Runs at every start of the dev entry, so each step is idempotent. */
export async function seedSampleData(dependencies: Dependencies): Promise<void> {
  await seedUsers(dependencies);
  await seedDetails(dependencies);
  await seedLearnedSpots(dependencies);
  await seedEndedWindows(dependencies);
  await seedRecentReports(dependencies);
  await seedChats(dependencies);
  await seedCheckIns(dependencies);
}
