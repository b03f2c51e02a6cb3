import type { ApiSchemas } from '@/services/api/api-client';

import {
  findUser,
  requireSpot,
  requireUser,
  StubError,
  type CoreState,
  type UserProfile,
} from './core';
import type { FeatureStub } from './handlers';

type SpotDetail = ApiSchemas['SpotDetail'];

interface DetailParams {
  id: string;
  field: SpotDetail['field'];
}

export interface DetailState {
  readonly addRevision: (
    params: DetailParams,
    editor: UserProfile,
    value: SpotDetail['value'],
    restoredRevision?: number,
  ) => SpotDetail;
}

const PAGE_SIZE = 20;
const ESTIMATED_TIDE_RANGE = { minM: 1.5, maxM: null, isEstimate: true };

export function createDetailStub(core: CoreState): FeatureStub<DetailState> {
  /** Newest first. */
  const revisions: SpotDetail[] = [];

  function listRevisions({ id, field }: DetailParams): SpotDetail[] {
    return revisions.filter((detail) => detail.spotId === id && detail.field === field);
  }

  function isReverted({ spotId, field, revision }: SpotDetail): boolean {
    return listRevisions({ id: spotId, field }).some(
      (later) => later.revision > revision && (later.restoredRevision ?? Infinity) < revision,
    );
  }

  function requireCurrentRevision(params: DetailParams, baseRevision: number): void {
    if (listRevisions(params).length !== baseRevision)
      throw new StubError(409, 'revision_conflict');
  }

  const addRevision: DetailState['addRevision'] = (params, editor, value, restoredRevision) => {
    const detail = {
      spotId: params.id,
      field: params.field,
      revision: listRevisions(params).length + 1,
      value,
      restoredRevision: restoredRevision ?? null,
      editedBy: { id: editor.id, displayName: editor.displayName },
      editedAt: new Date().toISOString(),
    };
    revisions.unshift(detail);
    return detail;
  };

  return {
    state: { addRevision },
    handlers: {
      listDetails({ params }) {
        const { id, isTidal } = requireSpot(core, params.id);
        const details = revisions.filter(
          (detail) => listRevisions({ ...detail, id })[0] === detail,
        );
        const range = details.find(({ field }) => field === 'tide')?.value;
        const usableTideRange =
          range && typeof range === 'object'
            ? { ...range, isEstimate: false }
            : ESTIMATED_TIDE_RANGE;
        return { details, usableTideRange: isTidal ? usableTideRange : null };
      },
      listDetailRevisions(request) {
        const { params, query } = request;
        const isModerator = findUser(core, request)?.isModerator ?? false;
        const before = Number(query.before ?? Infinity);
        const matches = listRevisions(params)
          .filter(({ revision }) => revision < before)
          .filter((detail) => isModerator || !isReverted(detail));
        return { revisions: matches.slice(0, PAGE_SIZE), hasOlder: matches.length > PAGE_SIZE };
      },
      editDetail(request) {
        const user = requireUser(core, request);
        requireCurrentRevision(request.params, request.body.baseRevision);
        return addRevision(request.params, user, request.body.value);
      },
      revertDetail(request) {
        const { params, body } = request;
        const user = requireUser(core, request);
        if (!user.isModerator) throw new StubError(403, 'forbidden');
        requireCurrentRevision(params, body.baseRevision);
        const restored = listRevisions(params).find(
          ({ revision }) => revision === body.restoredRevision,
        );
        return addRevision(params, user, restored?.value ?? null, body.restoredRevision);
      },
    },
  };
}
