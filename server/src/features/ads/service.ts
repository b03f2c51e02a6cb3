import type { Dependencies } from '../../dependencies.ts';
import type { Language } from '../../domain/enums.ts';
import type { Caller } from '../../http/caller.ts';
import { selectScheduledAd } from './queries.ts';
import type { Ad } from './schemas.ts';

export async function getCurrentAd(
  { database, clock }: Dependencies,
  caller: Caller,
  language: Language,
): Promise<Ad | null> {
  if (caller.user?.isPro) return null;
  const scheduledAd = await selectScheduledAd(database, language, clock.getTime());
  return scheduledAd ?? { kind: 'pro_promotion' };
}
