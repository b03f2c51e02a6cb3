import { createPool, type TypeCast } from 'mysql2';
import type { Pool, PoolConnection, ResultSetHeader, RowDataPacket } from 'mysql2/promise';

export type Database = Pool;

/** The pool, or the connection of a transaction. */
export type Queryable = Pool | PoolConnection;

const CONNECTION_LIMIT = 24;
const CONNECT_TIMEOUT_MS = 3000;

const castBooleans: TypeCast = (field, readDefault) => {
  if (field.type !== 'TINY' || field.length !== 1) return readDefault();
  const text = field.string();
  return text === null ? null : text === '1';
};

export function createDatabase(databaseUrl: string): Database {
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit: CONNECTION_LIMIT,
    connectTimeout: CONNECT_TIMEOUT_MS,
    charset: 'utf8mb4_unicode_520_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    stringifyObjects: true,
    typeCast: castBooleans,
  });
  pool.on('connection', (connection) => {
    const destroyOnError = (error: Error | null): void => {
      if (error) connection.destroy();
    };
    // mysql2 escapes with backslashes, so a server-wide NO_BACKSLASH_ESCAPES must not apply.
    connection.query("SET sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY'", destroyOnError);
    // A count that follows a row lock must see the rows of the transaction that held the lock.
    connection.query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED', destroyOnError);
  });
  return pool.promise();
}

/** An array in `values` expands to a list, and a nested array to the rows of a bulk insert. */
export async function selectRows<Row>(
  queryable: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const [rows] = await queryable.query<RowDataPacket[]>(sql, values);
  return rows as Row[];
}

export async function selectRow<Row>(
  queryable: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row | undefined> {
  const [row] = await selectRows<Row>(queryable, sql, values);
  return row;
}

export async function executeStatement(
  queryable: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<ResultSetHeader> {
  const [result] = await queryable.query<ResultSetHeader>(sql, values);
  return result;
}
