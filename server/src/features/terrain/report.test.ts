import { expect, it } from 'vitest';

import { formatTerrainReport } from './report.ts';

function buildReport({
  slug = 'a',
  outcome = 'incomplete_elevation',
  elevation = [],
  unreadableFiles = [],
}) {
  return {
    slug,
    outcome,
    analysis: { missingTiles: { elevation, landCover: [] }, unreadableFiles },
  };
}

it('prints only the totals when nothing is missing', () => {
  const reports = [buildReport({ outcome: 'stored' }), buildReport({ outcome: 'unchanged' })];

  expect(formatTerrainReport(reports)).toBe(
    'Factors stored: 1 of 2 spots\nFactors unchanged: 1 of 2 spots',
  );
});

it('lists a missing tile once, with the first spots that need it', () => {
  const reports = ['a', 'b', 'c', 'd', 'e'].map((slug) =>
    buildReport({ slug, elevation: ['tile.tif'] }),
  );

  expect(formatTerrainReport(reports).match(/tile\.tif.*/g)).toEqual([
    'tile.tif  a, b, c and 2 more',
  ]);
});

it('lists an unreadable file once, with the reason', () => {
  const report = buildReport({
    unreadableFiles: [{ path: 'bad.tif', reason: 'Invalid byte order' }],
  });

  expect(formatTerrainReport([report, report]).match(/bad\.tif.*/g)).toEqual([
    'bad.tif  Invalid byte order',
  ]);
});

it('names a spot whose riding area is on land', () => {
  const text = formatTerrainReport([
    buildReport({ slug: 'torbole', outcome: 'riding_area_on_land' }),
  ]);

  expect(text).toContain('Check the position and seaward bearing of:\n  torbole');
});
