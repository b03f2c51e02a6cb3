import type { Dependencies } from '../../src/dependencies.ts';
import { addMilliseconds, DAY_MS } from '../../src/domain/time.ts';
import { insertRevision, selectCurrentDetails } from '../../src/features/details/queries.ts';
import { SAMPLE_DETAIL_EDITS } from './detail-edits.ts';
import { requireSampleUser, requireSpotBySlug } from './lookups.ts';

/** Fills the spots that have no details yet. */
export async function seedDetails(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  for (const [slug, edits] of Object.entries(SAMPLE_DETAIL_EDITS)) {
    const { id: spotId } = await requireSpotBySlug(dependencies, slug);
    if ((await selectCurrentDetails(database, spotId)).length > 0) continue;

    const revisionsByField = new Map<string, number>();
    for (const [field, ageDays, editorName, value] of edits) {
      const revision = (revisionsByField.get(field) ?? 0) + 1;
      revisionsByField.set(field, revision);
      await insertRevision(database, {
        spotId,
        field,
        revision,
        value,
        restoredRevision: null,
        editedBy: requireSampleUser(editorName),
        editedAt: addMilliseconds(clock.getTime(), -ageDays * DAY_MS),
      });
    }
  }
}
