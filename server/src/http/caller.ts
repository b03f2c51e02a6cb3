import type { Request } from 'express';

import type { Dependencies } from '../dependencies.ts';
import { authenticateToken, type Session } from '../features/auth/sessions.ts';
import { parseInput, ProblemError } from './problem.ts';
import { uuidSchema } from './schemas.ts';

export interface GuestCaller {
  user: null;
  deviceId: string | null;
}

export interface UserCaller extends Session {
  deviceId: string | null;
}

export type Caller = GuestCaller | UserCaller;

export interface CallerByAccess {
  /** The response is the same for everyone, so credentials are not read. */
  public: undefined;
  /** Open to guests. A token that is present must be valid. */
  guest: Caller;
  user: UserCaller;
  moderator: UserCaller;
}

export type Access = keyof CallerByAccess;

const deviceIdSchema = uuidSchema.nullable().default(null);

/** Throws 401 or 403 unless the request's credentials satisfy `access`. */
export async function authorizeRequest(
  dependencies: Dependencies,
  request: Request,
  access: Access,
): Promise<Caller | undefined> {
  if (access === 'public') return undefined;

  const deviceId = parseInput(deviceIdSchema, request.get('X-Device-Id'), 'X-Device-Id');
  const authorization = request.get('Authorization');
  if (authorization === undefined) {
    if (access === 'guest') return { user: null, deviceId };
    throw new ProblemError(401, 'unauthenticated', 'The Authorization header is required');
  }

  const session = await authenticateToken(dependencies, authorization.replace(/^Bearer +/i, ''));
  if (!session) throw new ProblemError(401, 'unauthenticated', 'The token is invalid or expired');
  if (access === 'moderator' && !session.user.isModerator) {
    throw new ProblemError(403, 'moderator_required', 'The user is not a moderator');
  }
  return { ...session, deviceId };
}
