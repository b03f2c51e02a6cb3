import { isEqual } from 'es-toolkit';

import type { Queryable } from '../../db/database.ts';
import { isDuplicateKeyError } from '../../db/errors.ts';
import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../domain/time.ts';
import { createValidationError, ProblemError } from '../../http/problem.ts';
import { recomputeForecast } from '../forecasts/recompute.ts';
import { requireSpot } from '../spots/queries.ts';
import { getUsableTideRange } from '../tides/service.ts';
import { lockUser } from '../users/queries.ts';
import type { UserProfile } from '../users/schemas.ts';
import {
  countEditsAfter,
  type DetailKey,
  insertRevision,
  selectCurrentDetails,
  selectRevisions,
} from './queries.ts';
import type {
  DetailEdit,
  DetailRevert,
  RevisionPage,
  RevisionPageQuery,
  SpotDetail,
  SpotDetailList,
} from './schemas.ts';

const MAX_EDIT_COUNT = 20;
const EDIT_LIMIT_WINDOW_MS = 10 * MINUTE_MS;

type RevisionContent = Pick<SpotDetail, 'value' | 'restoredRevision'>;

interface DetailChange extends RevisionContent {
  baseRevision: number;
  userId: string;
}

async function requireField(queryable: Queryable, { spotId, field }: DetailKey): Promise<void> {
  const { isTidal } = await requireSpot(queryable, spotId);
  if (field === 'tide' && !isTidal) {
    throw createValidationError([{ field: 'field', message: 'tide requires a tidal spot' }]);
  }
}

function createConflictError(baseRevision: number): ProblemError {
  const detail = `baseRevision=${baseRevision} is not the current revision`;
  return new ProblemError(409, 'revision_conflict', detail);
}

async function enforceEditLimit(transaction: Queryable, userId: string, now: Date): Promise<void> {
  const windowStart = addMilliseconds(now, -EDIT_LIMIT_WINDOW_MS);
  if ((await countEditsAfter(transaction, userId, windowStart)) < MAX_EDIT_COUNT) return;
  const retryAfterSeconds = EDIT_LIMIT_WINDOW_MS / SECOND_MS;
  const detail = `More than ${MAX_EDIT_COUNT} edits in ${retryAfterSeconds} seconds`;
  throw new ProblemError(429, 'rate_limited', detail, { retryAfterSeconds });
}

/** A revert to an equal value still hides the revisions in between, unless it is a retry. */
function isChangeRedundant(
  current: SpotDetail,
  { value, restoredRevision }: RevisionContent,
): boolean {
  const isNewRevert = restoredRevision !== null && restoredRevision !== current.restoredRevision;
  return isEqual(current.value, value) && !isNewRevert;
}

/** A redundant change, such as a retry, returns the current revision. */
async function appendRevision(
  dependencies: Dependencies,
  key: DetailKey,
  { baseRevision, userId, ...content }: DetailChange,
): Promise<SpotDetail> {
  const { detail, isNew } = await runInTransaction(dependencies.database, async (transaction) => {
    const { id, displayName } = await lockUser(transaction, userId);
    const [current] = await selectRevisions(transaction, key, { limit: 1 });
    if (current && isChangeRedundant(current, content)) return { detail: current, isNew: false };
    if (baseRevision !== (current?.revision ?? 0)) throw createConflictError(baseRevision);

    const editedAt = dependencies.clock.getTime();
    if (content.restoredRevision === null) await enforceEditLimit(transaction, userId, editedAt);
    const editedBy = { id, displayName };
    const newDetail = { ...key, ...content, revision: baseRevision + 1, editedBy, editedAt };
    await insertRevision(transaction, newDetail);
    return { detail: newDetail, isNew: true };
  }).catch((error: unknown) => {
    throw isDuplicateKeyError(error) ? createConflictError(baseRevision) : error;
  });

  if (isNew && key.field === 'tide') await recomputeForecast(dependencies, key.spotId);
  return detail;
}

export async function listDetails(queryable: Queryable, spotId: string): Promise<SpotDetailList> {
  const spot = await requireSpot(queryable, spotId);
  return {
    details: await selectCurrentDetails(queryable, spotId),
    usableTideRange: spot.isTidal ? await getUsableTideRange(queryable, spot) : null,
  };
}

/** A reverted revision can be abusive, so only moderators see it. */
export async function getRevisionPage(
  queryable: Queryable,
  key: DetailKey,
  viewer: Pick<UserProfile, 'isModerator'> | null,
  { before, limit }: RevisionPageQuery,
): Promise<RevisionPage> {
  await requireField(queryable, key);
  const filter = { before, limit: limit + 1, shouldOmitReverted: !viewer?.isModerator };
  const revisions = await selectRevisions(queryable, key, filter);
  return { revisions: revisions.slice(0, limit), hasOlder: revisions.length > limit };
}

export async function editDetail(
  dependencies: Dependencies,
  key: DetailKey,
  userId: string,
  edit: DetailEdit,
): Promise<SpotDetail> {
  await requireField(dependencies.database, key);
  const expectedType = key.field === 'tide' ? 'object' : 'string';
  if (typeof edit.value !== expectedType) {
    const message = `Expected ${expectedType} for field=${key.field}`;
    throw createValidationError([{ field: 'value', message }]);
  }
  return appendRevision(dependencies, key, { ...edit, userId, restoredRevision: null });
}

export async function revertDetail(
  dependencies: Dependencies,
  key: DetailKey,
  userId: string,
  revert: DetailRevert,
): Promise<SpotDetail> {
  await requireField(dependencies.database, key);
  const page = { before: revert.restoredRevision + 1, limit: 1 };
  const [restored] = await selectRevisions(dependencies.database, key, page);
  return appendRevision(dependencies, key, { ...revert, userId, value: restored?.value ?? null });
}
