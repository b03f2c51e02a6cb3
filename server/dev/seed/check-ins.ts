import type { Dependencies } from '../../src/dependencies.ts';
import type { Sport } from '../../src/domain/enums.ts';
import { addMilliseconds, MINUTE_MS } from '../../src/domain/time.ts';
import { checkInUser, getCurrentCheckIn } from '../../src/features/check-ins/service.ts';
import { requireSampleUser, requireSpotBySlug } from './lookups.ts';

const SAMPLE_CHECK_INS: [slug: string, userName: string, sport: Sport, ageMinutes: number][] = [
  ['torbole', 'Giulia', 'windsurf', 5],
  ['torbole', 'Luca', 'wingfoil', 35],
  ['torbole', 'Sofia', 'wingfoil', 8],
  ['torbole', 'Jonas', 'windsurf', 50],
  ['torbole', 'Matthias', 'windsurf', 80],
  ['walchensee', 'Lena', 'windsurf', 40],
  ['walchensee', 'Reto', 'wingfoil', 15],
  ['st-peter-ording', 'Anke', 'kitesurf', 60],
  ['st-peter-ording', 'Mads', 'kitesurf', 45],
  ['st-peter-ording', 'Freja', 'kitesurf', 12],
  ['vassiliki', 'Eleni', 'windsurf', 30],
  ['vassiliki', 'Nikos', 'windsurf', 20],
];

/** Checks in each sample user who has no current check-in. */
export async function seedCheckIns(dependencies: Dependencies): Promise<void> {
  for (const [slug, userName, sport, ageMinutes] of SAMPLE_CHECK_INS) {
    const user = requireSampleUser(userName);
    if (await getCurrentCheckIn(dependencies, user.id)) continue;
    const spot = await requireSpotBySlug(dependencies, slug);
    const startedAt = addMilliseconds(dependencies.clock.getTime(), -ageMinutes * MINUTE_MS);
    const clock = { getTime: () => startedAt };
    await checkInUser({ ...dependencies, clock }, user.id, { spotId: spot.id, sport });
  }
}
