import { type Queryable, selectRows, type SqlFragment } from '../../db/database.ts';
import { SPOT_COLUMNS } from './queries.ts';
import { DEFAULT_SPOT_LIMIT, type Spot, type SpotSearch } from './schemas.ts';
import { splitSearchWords, TERM_PRIORITY } from './search-terms.ts';

const EXACT_NAME_RANK = TERM_PRIORITY.nameStart - 1;
const SEPARATE_WORDS_RANK = TERM_PRIORITY.keyword + 1;
const FOLLOWER_COUNT_SQL = '(SELECT COUNT(*) FROM follows WHERE follows.spot_id = spots.id)';
const SORT_KEYS = 'follower_count DESC, match_rank, result_rank, result_id';

function buildPrefixPattern(prefix: string): string {
  return `${prefix.replaceAll(/[%_]/g, '\\$&')}%`;
}

/** Keeps the spots that have a term starting with the joined `words`, or one for each word. */
function buildMatchJoin(words: string[]): SqlFragment {
  const phrase = words.join('');
  const phrasePattern = buildPrefixPattern(phrase);
  const wordPatterns = words.map(buildPrefixPattern);
  return {
    sql: `JOIN (
      SELECT spot_id, MIN(CASE
        WHEN term = ? AND priority = ? THEN ?
        WHEN term LIKE ? THEN priority
        ELSE ?
      END) AS match_rank
      FROM spot_search_terms
      WHERE ${words.map(() => 'term LIKE ?').join(' OR ')}
      GROUP BY spot_id
      HAVING MAX(term LIKE ?) OR (${words.map(() => 'MAX(term LIKE ?)').join(' AND ')})
    ) AS matches ON matches.spot_id = spots.id`,
    values: [
      phrase,
      TERM_PRIORITY.nameStart,
      EXACT_NAME_RANK,
      phrasePattern,
      SEPARATE_WORDS_RANK,
      ...wordPatterns,
      phrasePattern,
      ...wordPatterns,
    ],
  };
}

function buildFilter({ country, status, south, west, north, east }: SpotSearch): SqlFragment {
  const conditions: SqlFragment[] = [];
  if (country) conditions.push({ sql: 'country = ?', values: [country] });
  if (status) conditions.push({ sql: 'status = ?', values: [status] });
  if (west !== undefined && east !== undefined) {
    // An area that crosses the antimeridian has west > east.
    const operator = west <= east ? 'AND' : 'OR';
    conditions.push({
      sql: `lat BETWEEN ? AND ? AND (lon >= ? ${operator} lon <= ?)`,
      values: [south, north, west, east],
    });
  }
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    values: conditions.flatMap(({ values }) => values),
  };
}

export async function selectSpotsBySearch(
  queryable: Queryable,
  search: SpotSearch,
): Promise<Spot[]> {
  const words = splitSearchWords(search.query ?? '');
  if (search.query && words.length === 0) return [];

  const matchJoin = words.length > 0 ? buildMatchJoin(words) : { sql: '', values: [] };
  const filter = buildFilter(search);
  // Sorting whole rows would need a temporary table on disk, because of their JSON columns.
  return selectRows(
    queryable,
    `SELECT ${SPOT_COLUMNS} FROM (
       SELECT spots.id AS result_id, curated_rank AS result_rank,
         ${search.sort === 'popular' ? FOLLOWER_COUNT_SQL : '0'} AS follower_count,
         ${words.length > 0 ? 'match_rank' : '0'} AS match_rank
       FROM spots ${matchJoin.sql} WHERE ${filter.sql} ORDER BY ${SORT_KEYS} LIMIT ?
     ) AS results
     STRAIGHT_JOIN spots ON spots.id = result_id ORDER BY ${SORT_KEYS}`,
    [...matchJoin.values, ...filter.values, search.limit ?? DEFAULT_SPOT_LIMIT],
  );
}
