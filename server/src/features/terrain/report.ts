import { groupBy, uniq } from 'es-toolkit';

import type { MissingTiles } from '../../domain/terrain/tile-names.ts';
import type { TerrainAnalysis } from './analysis.ts';
import type { TerrainOutcome } from './service.ts';

const MAX_LISTED_SLUG_COUNT = 3;

const OUTCOME_LABELS: Record<TerrainOutcome, string> = {
  stored: 'Factors stored',
  unchanged: 'Factors unchanged',
  kept_existing: 'Existing factors kept, because they come from better data',
  incomplete_elevation: 'Not computed, because elevation is missing',
  riding_area_on_land: 'Not computed, because the riding area is on land',
};

export interface SpotReport {
  slug: string;
  analysis: TerrainAnalysis;
  outcome: TerrainOutcome;
}

function formatSection(title: string, lines: readonly string[]): string[] {
  return lines.length === 0 ? [] : ['', `${title}:`, ...lines.map((line) => `  ${line}`)];
}

function formatMissingTiles(reports: readonly SpotReport[], layer: keyof MissingTiles): string[] {
  const usages = reports.flatMap(({ slug, analysis }) =>
    analysis.missingTiles[layer].map((tileName) => ({ slug, tileName })),
  );
  return Object.entries(groupBy(usages, ({ tileName }) => tileName))
    .map(([tileName, spots]) => {
      const slugs = spots.slice(0, MAX_LISTED_SLUG_COUNT).map(({ slug }) => slug);
      const remainingCount = spots.length - slugs.length;
      return `${tileName}  ${slugs.join(', ')}${remainingCount > 0 ? ` and ${remainingCount} more` : ''}`;
    })
    .sort();
}

export function formatTerrainReport(reports: readonly SpotReport[]): string {
  const totals = Object.entries(OUTCOME_LABELS).flatMap(([outcome, label]) => {
    const spotCount = reports.filter((report) => report.outcome === outcome).length;
    return spotCount > 0 ? [`${label}: ${spotCount} of ${reports.length} spots`] : [];
  });
  const slugsOnLand = reports
    .filter(({ outcome }) => outcome === 'riding_area_on_land')
    .map(({ slug }) => slug);
  const unreadableFiles = reports
    .flatMap(({ analysis }) => analysis.unreadableFiles)
    .map(({ path, reason }) => `${path}  ${reason}`);

  return [
    ...totals,
    ...formatSection('Check the position and seaward bearing of', slugsOnLand),
    ...formatSection(
      'Copernicus GLO-30 tiles to add to elevation/ (over open sea none exists, and WorldCover suffices)',
      formatMissingTiles(reports, 'elevation'),
    ),
    ...formatSection(
      'ESA WorldCover tiles to add to land-cover/',
      formatMissingTiles(reports, 'landCover'),
    ),
    ...formatSection('Unreadable files', uniq(unreadableFiles)),
  ].join('\n');
}
