import { noop } from 'es-toolkit';
import { createPool, type TypeCast } from 'mysql2';
import type { Pool, PoolConnection, QueryResult, ResultSetHeader } from 'mysql2/promise';

import { isConnectionError } from './errors.ts';
import { applyTimeout } from './timeout.ts';

export type Database = Pool;

/** The pool, or the connection of a transaction. */
export type Queryable = Pool | PoolConnection;

export const CONNECTION_LIMIT = 24;
export const QUEUE_LIMIT = 2000;
const CONNECT_TIMEOUT_MS = 3000;
const ACQUIRE_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 5000;
/** Below `wait_timeout`, so that the pool closes an idle connection before MySQL does. */
const IDLE_TIMEOUT_MS = 30_000;

const SESSION_STATEMENTS = [
  // mysql2 escapes with backslashes, so a server-wide NO_BACKSLASH_ESCAPES must not apply.
  "SET sql_mode = 'STRICT_ALL_TABLES,ONLY_FULL_GROUP_BY'",
  // A count that follows a row lock must see the rows of the transaction that held the lock.
  'SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED',
  // In a zone with daylight saving time, a TIMESTAMP cursor is ambiguous for an hour each year.
  "SET time_zone = '+00:00'",
  // In seconds. By default, the session of an unreachable client keeps its locks for hours.
  'SET SESSION wait_timeout = 60, innodb_lock_wait_timeout = 5',
];

const castBooleans: TypeCast = (field, readDefault) => {
  if (field.type !== 'TINY' || field.length !== 1) return readDefault();
  const text = field.string();
  return text === null ? null : text === '1';
};

export function createDatabase(databaseUrl: string, connectionLimit = CONNECTION_LIMIT): Database {
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit,
    queueLimit: QUEUE_LIMIT,
    // mysql2 applies idleTimeout only when maxIdle is below connectionLimit.
    maxIdle: connectionLimit - 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    gracefulEnd: true,
    connectTimeout: CONNECT_TIMEOUT_MS,
    charset: 'utf8mb4_unicode_520_ci',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    stringifyObjects: true,
    typeCast: castBooleans,
    // Capturing a stack for every query is slow.
    trace: false,
  });
  pool.on('connection', (connection) => {
    for (const sql of SESSION_STATEMENTS) {
      connection.query(sql, (error: Error | null) => {
        if (error) connection.destroy();
      });
    }
  });
  return pool.promise();
}

export async function acquireConnection(database: Database): Promise<PoolConnection> {
  const pendingConnection = database.getConnection();
  try {
    return await applyTimeout(
      pendingConnection,
      ACQUIRE_TIMEOUT_MS,
      'No database connection available',
    );
  } catch (error) {
    // The pool cannot cancel a queued request, so its connection may still arrive.
    pendingConnection.then((connection) => connection.release(), noop);
    throw error;
  }
}

async function queryConnection(
  connection: PoolConnection,
  sql: string,
  values: unknown[],
): Promise<QueryResult> {
  try {
    const [result] = await applyTimeout(
      connection.query(sql, values),
      QUERY_TIMEOUT_MS,
      'No response from the database',
    );
    return result;
  } catch (error) {
    if (isConnectionError(error)) connection.destroy();
    throw error;
  }
}

async function runQuery(
  queryable: Queryable,
  sql: string,
  values: unknown[],
): Promise<QueryResult> {
  if (!('getConnection' in queryable)) return queryConnection(queryable, sql, values);
  const connection = await acquireConnection(queryable);
  try {
    return await queryConnection(connection, sql, values);
  } finally {
    connection.release();
  }
}

/** An array in `values` expands to a list, and a nested array to the rows of a bulk insert. */
export async function selectRows<Row>(
  queryable: Queryable,
  sql: string,
  values: unknown[] = [],
): Promise<Row[]> {
  return (await runQuery(queryable, sql, values)) as Row[];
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
  return (await runQuery(queryable, sql, values)) as ResultSetHeader;
}
