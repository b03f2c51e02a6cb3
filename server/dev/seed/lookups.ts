import { selectRow } from '../../src/db/database.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { SPOT_COLUMNS } from '../../src/features/spots/queries.ts';
import type { Spot } from '../../src/features/spots/schemas.ts';
import { SAMPLE_USERS, type SampleUser } from './users.ts';

export async function requireSpotBySlug({ database }: Dependencies, slug: string): Promise<Spot> {
  const sql = `SELECT ${SPOT_COLUMNS} FROM spots WHERE slug = ?`;
  const spot = await selectRow<Spot>(database, sql, [slug]);
  if (!spot) throw new Error(`No spot has slug=${slug}`);
  return spot;
}

export function requireSampleUser(displayName: string): SampleUser {
  const user = SAMPLE_USERS.find((candidate) => candidate.displayName === displayName);
  if (!user) throw new Error(`No sample user has displayName=${displayName}`);
  return user;
}
