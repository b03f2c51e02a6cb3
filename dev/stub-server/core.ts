import { randomUUID } from 'node:crypto';

import type { Request } from 'express';

import type { ApiSchemas } from '@/services/api/api-client';

import { type Spot, STUB_SPOTS } from './spots';

export type UserProfile = ApiSchemas['UserProfile'];

const rider: UserProfile = {
  id: '20000000-0000-4000-8000-000000000001',
  email: 'rider@whitecap.test',
  displayName: 'Nina',
  sport: 'windsurf',
  isPro: false,
  isModerator: false,
  windUnit: 'kt',
  tempUnit: 'c',
  theme: 'system',
  language: 'en',
};

export const STUB_USERS = {
  rider,
  pro: {
    ...rider,
    id: '20000000-0000-4000-8000-000000000002',
    email: 'pro@whitecap.test',
    displayName: 'Paolo',
    isPro: true,
  },
  moderator: {
    ...rider,
    id: '20000000-0000-4000-8000-000000000003',
    email: 'moderator@whitecap.test',
    displayName: 'Mara',
    isModerator: true,
  },
} satisfies Record<string, UserProfile>;

export interface StubSwitches {
  latencyMs: number;
  /** Every route except /health answers with this status. */
  refusalStatus: number | null;
  isAiFailing: boolean;
}

/** The state that several features read. Change its members in place: they are shared. */
export interface CoreState {
  readonly switches: StubSwitches;
  readonly spots: Spot[];
  readonly users: UserProfile[];
  readonly userIdsByToken: Map<string, string>;
}

export function createCoreState(): CoreState {
  return {
    switches: { latencyMs: 0, refusalStatus: null, isAiFailing: false },
    spots: Object.values(STUB_SPOTS).map((spot) => ({ ...spot })),
    users: Object.values(STUB_USERS).map((user) => ({ ...user })),
    userIdsByToken: new Map(),
  };
}

/** Sent to the client as problem details. */
export class StubError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
  ) {
    super(`Stub server refused the request: status=${status}, code=${code}`);
  }
}

/** Returns an unsigned JWT without an expiry. */
export function createStubToken(state: CoreState, userId: string): string {
  const [header, payload] = [{ alg: 'none' }, { sub: userId, jti: randomUUID() }].map((part) =>
    Buffer.from(JSON.stringify(part)).toString('base64url'),
  );
  const token = [header, payload, ''].join('.');
  state.userIdsByToken.set(token, userId);
  return token;
}

export function createStubSession(
  state: CoreState,
  login: keyof typeof STUB_USERS,
): { token: string; user: UserProfile } {
  const user = STUB_USERS[login];
  return { token: createStubToken(state, user.id), user };
}

export function requireUser(state: CoreState, request: Pick<Request, 'headers'>): UserProfile {
  const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
  const user = state.users.find(({ id }) => id === state.userIdsByToken.get(token));
  if (!user) throw new StubError(401, 'unauthenticated');
  return user;
}

/** Returns null for a guest. */
export function findUser(state: CoreState, request: Pick<Request, 'headers'>): UserProfile | null {
  return request.headers.authorization ? requireUser(state, request) : null;
}

export function requireSpot(state: CoreState, spotId: string): Spot {
  const spot = state.spots.find(({ id }) => id === spotId);
  if (!spot) throw new StubError(404, 'spot_not_found');
  return spot;
}
