import { selectRows } from '../src/db/database.ts';

/** Returns the names of the tables in which any column of any row contains `text`. */
export async function findTablesContaining({ database }, text) {
  const tables = await selectRows(
    database,
    'SELECT table_name AS name FROM information_schema.tables WHERE table_schema = DATABASE()',
  );
  const tableNames = [];
  for (const { name } of tables) {
    const rows = await selectRows(database, 'SELECT * FROM ??', [name]);
    if (JSON.stringify(rows).includes(text)) tableNames.push(name);
  }
  return tableNames.sort();
}
