import { describe, expect, it } from 'vitest';

import { getTerrainFactor } from '../../domain/terrain/sectors.ts';
import { readCatalogue } from '../spots/catalogue-files.ts';
import { mergeBundledTerrain, readBundledTerrain } from './bundled-terrain.ts';

describe('data/terrain-factors.json', async () => {
  const entries = readBundledTerrain();
  const findEntry = (slug) => entries.find((entry) => entry.slug === slug);

  it('matches the launches in the catalogue (else run compute-terrain --update-data-file)', async () => {
    const catalogue = await readCatalogue();

    for (const { slug, spotId, launch } of entries) {
      expect(catalogue.find(({ id }) => id === spotId)).toMatchObject({ slug, ...launch });
    }
  });

  it.each([
    { slug: 'silvaplana', dirDeg: 225 },
    { slug: 'torbole', dirDeg: 180 },
  ])('keeps at least 0.9 of the thermal wind from $dirDeg° at $slug', ({ slug, dirDeg }) => {
    expect(getTerrainFactor(findEntry(slug).factors, dirDeg)).toBeGreaterThanOrEqual(0.9);
  });

  it.each(['silvaplana', 'torbole'])('falls below 0.7 in the steepest sector of %s', (slug) => {
    expect(Math.min(...findEntry(slug).factors)).toBeLessThan(0.7);
  });

  it.each([-90, -45, 0, 45, 90])(
    'keeps at least 0.95 at %d° from seaward on Fehmarn',
    (offsetDeg) => {
      const { factors, launch } = findEntry('fehmarn-gruener-brink');

      expect(
        getTerrainFactor(factors, launch.seawardBearingDeg + offsetDeg),
      ).toBeGreaterThanOrEqual(0.95);
    },
  );
});

describe('mergeBundledTerrain', () => {
  const launch = { lat: 54.4, lon: 11, seawardBearingDeg: 270 };
  const spot = { id: 'spot-id', slug: 'test-beach', ...launch };
  const quality = { hasLandCover: true, elevationResolutionM: 31 };
  const existing = { spotId: spot.id, slug: spot.slug, launch, factors: [0.8], ...quality };
  const analysis = { status: 'computed', factors: [0.6], ...quality };

  it('replaces an entry with factors from equal data', () => {
    expect(mergeBundledTerrain(spot, analysis, existing).entry).toEqual({
      ...existing,
      factors: [0.6],
    });
  });

  it('keeps an entry that comes from better data', () => {
    const { entry } = mergeBundledTerrain(spot, { ...analysis, hasLandCover: false }, existing);

    expect(entry).toBe(existing);
  });

  it('keeps an entry that the local rasters do not cover', () => {
    const { entry } = mergeBundledTerrain(spot, { status: 'incomplete_elevation' }, existing);

    expect(entry).toBe(existing);
  });

  it('drops the entry of a moved launch that the local rasters do not cover', () => {
    const { entry } = mergeBundledTerrain(
      { ...spot, lat: 54.5 },
      { status: 'incomplete_elevation' },
      existing,
    );

    expect(entry).toBeUndefined();
  });
});
