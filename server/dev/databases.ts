import { randomBytes } from 'node:crypto';

import { createConnection } from 'mysql2/promise';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306/whitecap_dev';

/** Runs `sql` on the server of `databaseUrl`, with `??` standing for the database's name. */
async function executeOnServer(databaseUrl: string, sql: string): Promise<void> {
  const { host, username, pathname } = new URL(databaseUrl);
  const connection = await createConnection(new URL('/', databaseUrl).href).catch(
    (error: unknown) => {
      throw new Error(
        `Cannot connect to MySQL at ${host} as ${username} (${String(error)}).\n` +
          'Start MySQL, or set DATABASE_URL to mysql://user:password@host:port/whitecap_dev.',
      );
    },
  );
  try {
    await connection.query(sql, [pathname.slice(1)]);
  } finally {
    await connection.end();
  }
}

export function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return executeOnServer(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}

/** Creates an empty database with a random name beside the dev database and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `whitecap_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(`/${name}`, DEV_DATABASE_URL).href;
  await createDatabaseIfAbsent(databaseUrl);
  return databaseUrl;
}
