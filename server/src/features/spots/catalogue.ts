import { createHash } from 'node:crypto';

import { chunk } from 'es-toolkit';

import type { Database } from '../../db/database.ts';
import { runInTransaction } from '../../db/transaction.ts';
import { LANGUAGES } from '../../domain/enums.ts';
import { type CatalogueEntry, readCatalogue } from './catalogue-files.ts';
import { type CatalogueRecord, selectCatalogueHashes, upsertSpots } from './catalogue-queries.ts';
import { buildSearchTerms } from './search-terms.ts';

const BATCH_SIZE = 500;

const countryNamesByLanguage = LANGUAGES.map(
  (language) => new Intl.DisplayNames(language, { type: 'region' }),
);

function buildCatalogueRecord(entry: CatalogueEntry): CatalogueRecord {
  const searchTerms = buildSearchTerms(entry.name, [
    ...entry.aliases,
    entry.region,
    ...Object.values(entry.regionTranslations),
    ...countryNamesByLanguage.flatMap((countryNames) => countryNames.of(entry.country) ?? []),
  ]);
  const hash = createHash('sha256').update(JSON.stringify({ entry, searchTerms })).digest('hex');
  return { ...entry, searchTerms, hash };
}

/**
 * Stores the new and changed `entries`, which default to the files in data/spots. A spot that is
 * missing from them stays, because users' data refers to it.
 */
export async function loadCatalogue(database: Database, entries?: CatalogueEntry[]): Promise<void> {
  const records = (entries ?? (await readCatalogue())).map(buildCatalogueRecord);
  const storedHashes = new Set(await selectCatalogueHashes(database));
  const changedRecords = records.filter(({ hash }) => !storedHashes.has(hash));
  for (const batch of chunk(changedRecords, BATCH_SIZE)) {
    await runInTransaction(database, (transaction) => upsertSpots(transaction, batch));
  }
}
