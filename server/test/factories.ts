import { randomUUID } from 'node:crypto';

import { mapKeys, snakeCase } from 'es-toolkit';

import { executeStatement } from '../src/db/database.ts';
import { createSession } from '../src/features/auth/sessions.ts';
import { selectUserById } from '../src/features/users/queries.ts';

/** Inserts one row whose keys are the camel-case names of the columns. */
export async function insertRow({ database }, tableName, values) {
  const row = mapKeys(values, (_value, key) => snakeCase(key));
  await executeStatement(database, 'INSERT INTO ?? (??) VALUES (?)', [
    tableName,
    Object.keys(row),
    Object.values(row),
  ]);
}

/** Returns the profile with a session `token` and the `headers` that authenticate it. */
export async function createUser(dependencies, overrides = {}) {
  const id = randomUUID();
  await insertRow(dependencies, 'users', {
    id,
    email: `${randomUUID()}@example.com`,
    displayName: 'Nina',
    createdAt: dependencies.clock.getTime(),
    ...overrides,
  });
  const token = await createSession(dependencies, id);
  const profile = await selectUserById(dependencies.database, id);
  return { ...profile, token, headers: { Authorization: `Bearer ${token}` } };
}

export function createGuest() {
  const deviceId = randomUUID();
  return { deviceId, headers: { 'X-Device-Id': deviceId } };
}
