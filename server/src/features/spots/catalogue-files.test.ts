import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { uniq } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';

import { buildCatalogueEntry } from '../../../test/spot-factory.ts';
import { readCatalogue } from './catalogue-files.ts';

async function readCatalogueText(text) {
  const directory = await mkdtemp(join(tmpdir(), 'whitecap-catalogue-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(join(directory, 'de.json'), text);
  return readCatalogue(directory);
}

function listCountries(entries) {
  return uniq(entries.map((entry) => entry.country))
    .sort()
    .join(' ');
}

describe('the shipped catalogue', async () => {
  const entries = await readCatalogue();

  it('has at least 200 spots in ten countries', () => {
    expect(entries.length).toBeGreaterThanOrEqual(200);
    expect(listCountries(entries)).toBe('AT CH CY DE DK GR HR IT PT SI');
  });

  it('has at least 60 ready spots in six countries', () => {
    const readyEntries = entries.filter((entry) => entry.status === 'ready');

    expect(readyEntries.length).toBeGreaterThanOrEqual(60);
    expect(listCountries(readyEntries)).toBe('AT CH DE DK GR IT');
  });
});

describe('validation', () => {
  it.each([
    ['seawardBearingDeg', 360],
    ['timeZone', 'Europe/Garda'],
    ['status', 'learning'],
    ['unknownField', true],
  ])('names the file and the field for %s=%s', async (field, value) => {
    const text = JSON.stringify([buildCatalogueEntry({ [field]: value })]);

    await expect(readCatalogueText(text)).rejects.toThrow(new RegExp(`de.json.*${field}`, 's'));
  });

  it('names the file that has a syntax error', async () => {
    await expect(readCatalogueText('[{},]')).rejects.toThrow(/de\.json\nSyntaxError/);
  });

  it('rejects a slug that two entries share', async () => {
    const text = JSON.stringify([
      buildCatalogueEntry({ slug: 'gold' }),
      buildCatalogueEntry({ slug: 'gold' }),
    ]);

    await expect(readCatalogueText(text)).rejects.toThrow('slug=gold');
  });
});
