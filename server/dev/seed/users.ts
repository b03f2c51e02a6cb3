import { executeStatement } from '../../src/db/database.ts';
import type { Dependencies } from '../../src/dependencies.ts';

export interface SampleUser {
  id: string;
  email: string;
  displayName: string;
  isPro?: boolean;
  isModerator?: boolean;
}

function buildUser(index: number, emailName: string, displayName: string): SampleUser {
  const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  return { id, email: `${emailName}@whitecap.test`, displayName };
}

export const TEST_LOGINS = {
  rider: buildUser(1, 'rider', 'Nina'),
  pro: { ...buildUser(2, 'pro', 'Paolo'), isPro: true },
  moderator: { ...buildUser(3, 'moderator', 'Mara'), isModerator: true },
} satisfies Record<string, SampleUser>;

/** The authors of the sample activity. */
export const SAMPLE_USERS: SampleUser[] =
  'Giulia Matthias Lena Jonas Sofia Mads Eleni Luca Anke Reto Freja Nikos'
    .split(' ')
    .map((displayName, index) => buildUser(100 + index, displayName.toLowerCase(), displayName));

/** Also restores a test login that was deleted from within the app. */
export async function seedUsers({ database, clock }: Dependencies): Promise<void> {
  const users: SampleUser[] = [...Object.values(TEST_LOGINS), ...SAMPLE_USERS];
  const rows = users.map(({ id, email, displayName, isPro = false, isModerator = false }) => [
    id,
    email,
    displayName,
    isPro,
    isModerator,
    clock.getTime(),
  ]);
  await executeStatement(
    database,
    'INSERT IGNORE INTO users (id, email, display_name, is_pro, is_moderator, created_at) VALUES ?',
    [rows],
  );
}
