import { beforeEach, describe, expect, it } from 'vitest';

import { selectRow } from '../../src/db/database.ts';
import { selectSpotFit } from '../../src/features/learning/queries.ts';
import { prepareDatabase } from '../../src/prepare-database.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import { seedLearnedSpots } from './learning.ts';
import { requireSpotBySlug } from './lookups.ts';
import { seedUsers } from './users.ts';

const server = setUpTestServer();

describe('seedLearnedSpots', () => {
  beforeEach(async () => {
    await prepareDatabase(server);
    await seedUsers(server);
    await seedLearnedSpots(server);
  });

  it('gives Torbole a learned variant with less error than the plain blend', async () => {
    const spot = await requireSpotBySlug(server, 'torbole');

    const { variantId, accuracy } = await selectSpotFit(server.database, spot.id);

    expect(variantId).not.toBe('prior');
    expect(accuracy.maeKt).toBeLessThan(accuracy.blendMaeKt);
  });

  it('adds no reports at a second start', async () => {
    const countReports = () => selectRow(server.database, 'SELECT COUNT(*) FROM wind_reports');
    const expectedCount = await countReports();

    await seedLearnedSpots(server);

    expect(await countReports()).toEqual(expectedCount);
  });
});
