import { executeStatement, type Queryable, selectRows } from '../../db/database.ts';
import { lockReplicatedTable } from '../../db/replica.ts';
import type { CatalogueEntry } from './catalogue-files.ts';
import type { SearchTerms } from './search-terms.ts';

export interface CatalogueRecord extends CatalogueEntry {
  searchTerms: SearchTerms;
  /** Digest of the entry and its search terms. */
  hash: string;
}

export async function selectCatalogueHashes(queryable: Queryable): Promise<string[]> {
  const rows = await selectRows<{ hash: string }>(
    queryable,
    'SELECT catalogue_hash AS hash FROM spots WHERE catalogue_hash IS NOT NULL',
  );
  return rows.map(({ hash }) => hash);
}

/** Leaves the model, the author and the status of an existing active spot unchanged. */
export async function upsertSpots(
  transaction: Queryable,
  records: CatalogueRecord[],
): Promise<void> {
  const rows = records.map((record) => [
    record.id,
    record.slug,
    record.name,
    record.country,
    record.region,
    JSON.stringify(record.regionTranslations),
    record.timeZone,
    record.lat,
    record.lon,
    record.seawardBearingDeg,
    record.waterType,
    record.thermal,
    record.isTidal,
    record.status,
    record.rank,
    record.hash,
    JSON.stringify(record.searchTerms),
    '{}',
  ]);
  await lockReplicatedTable(transaction, 'spots');
  await executeStatement(
    transaction,
    `INSERT INTO spots (
       id, slug, name, country, region, region_translations, time_zone, lat, lon,
       seaward_bearing_deg, water_type, thermal, is_tidal, status, curated_rank, catalogue_hash,
       search_terms, model_mix
     ) VALUES ?
     ON DUPLICATE KEY UPDATE
       slug = VALUES(slug), name = VALUES(name), country = VALUES(country),
       region = VALUES(region), region_translations = VALUES(region_translations),
       time_zone = VALUES(time_zone), lat = VALUES(lat), lon = VALUES(lon),
       seaward_bearing_deg = VALUES(seaward_bearing_deg), water_type = VALUES(water_type),
       thermal = VALUES(thermal), is_tidal = VALUES(is_tidal),
       curated_rank = VALUES(curated_rank), catalogue_hash = VALUES(catalogue_hash),
       search_terms = VALUES(search_terms),
       status = IF(status = 'catalogue', VALUES(status), status)`,
    [rows],
  );
}
