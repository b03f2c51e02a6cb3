import { randomUUID } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import { executeStatement, type Queryable, selectRow } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../domain/time.ts';
import { USER_COLUMNS } from '../users/queries.ts';
import type { UserProfile } from '../users/schemas.ts';

const SESSION_DURATION_MS = 180 * DAY_MS;
const ALGORITHM = 'HS256';

export interface Session {
  sessionId: string;
  user: UserProfile;
}

type SessionDependencies = Pick<Dependencies, 'config' | 'clock'> & { database: Queryable };

/** Stores a session and returns its token. */
export async function createSession(
  { config, clock, database }: SessionDependencies,
  userId: string,
): Promise<string> {
  const sessionId = randomUUID();
  const expiresAt = addMilliseconds(clock.getTime(), SESSION_DURATION_MS);
  await executeStatement(database, 'INSERT INTO sessions (id, user_id, expires_at) VALUES (?)', [
    [sessionId, userId, expiresAt],
  ]);
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(userId)
    .setJti(sessionId)
    .setExpirationTime(expiresAt)
    .sign(Buffer.from(config.SESSION_SECRET));
}

export async function deleteSession(queryable: Queryable, sessionId: string): Promise<void> {
  await executeStatement(queryable, 'DELETE FROM sessions WHERE id = ?', [sessionId]);
}

/** Returns `undefined` for a token that is invalid, expired or whose session was deleted. */
export async function authenticateToken(
  { config, clock, database }: SessionDependencies,
  token: string,
): Promise<Session | undefined> {
  try {
    const { payload } = await jwtVerify<{ jti: string }>(
      token,
      Buffer.from(config.SESSION_SECRET),
      {
        algorithms: [ALGORITHM],
        requiredClaims: ['jti', 'exp'],
        currentDate: clock.getTime(),
      },
    );
    const user = await selectRow<UserProfile>(
      database,
      `SELECT ${USER_COLUMNS}
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE sessions.id = ?`,
      [payload.jti],
    );
    return user && { sessionId: payload.jti, user };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
