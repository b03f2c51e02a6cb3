import { chunk } from 'es-toolkit';

import { type Database, executeStatement, selectRows } from '../src/db/database.ts';

interface TableDescription {
  name: string;
  /** Comma-separated names of the columns that are not generated. */
  columnNames: string;
}

export interface TableSnapshot extends TableDescription {
  checksum: number | undefined;
  rows: unknown[][];
}

const INSERT_ROW_COUNT = 100;

async function selectChecksums(database: Database, tables: TableDescription[]): Promise<number[]> {
  const rows = await selectRows<{ Checksum: number }>(database, 'CHECKSUM TABLE ??', [
    tables.map(({ name }) => name),
  ]);
  return rows.map((row) => row.Checksum);
}

async function selectRawRows(database: Database, table: TableDescription): Promise<unknown[][]> {
  const [rows] = await database.query({
    sql: 'SELECT ?? FROM ??',
    values: [table.columnNames.split(','), table.name],
    rowsAsArray: true,
    typeCast: (field) => (field.type.endsWith('BLOB') ? field.buffer() : field.string('utf8')),
  });
  return rows as unknown[][];
}

/** Reads one table at a time, so that parallel test workers stay below `max_connections`. */
export async function createDatabaseSnapshot(database: Database): Promise<TableSnapshot[]> {
  const tables = await selectRows<TableDescription>(
    database,
    `SELECT table_name AS name, GROUP_CONCAT(column_name) AS columnNames
     FROM information_schema.columns
     WHERE table_schema = DATABASE() AND COALESCE(generation_expression, '') = ''
     GROUP BY table_name`,
  );
  const checksums = await selectChecksums(database, tables);
  const snapshot: TableSnapshot[] = [];
  for (const [index, table] of tables.entries()) {
    const rows = await selectRawRows(database, table);
    snapshot.push({ ...table, checksum: checksums[index], rows });
  }
  return snapshot;
}

/** Rewrites the tables that changed, which is much faster than migrating and seeding again. */
export async function restoreDatabaseSnapshot(
  database: Database,
  snapshot: TableSnapshot[],
): Promise<void> {
  const checksums = await selectChecksums(database, snapshot);
  const changedTables = snapshot.filter((table, index) => table.checksum !== checksums[index]);
  const connection = await database.getConnection();
  try {
    await executeStatement(connection, 'SET foreign_key_checks = 0');
    for (const { name, columnNames, rows } of changedTables) {
      await executeStatement(connection, 'DELETE FROM ??', [name]);
      for (const batch of chunk(rows, INSERT_ROW_COUNT)) {
        await executeStatement(connection, 'INSERT INTO ?? (??) VALUES ?', [
          name,
          columnNames.split(','),
          batch,
        ]);
      }
    }
  } finally {
    await executeStatement(connection, 'SET foreign_key_checks = 1');
    connection.release();
  }
}
