import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { connectClient } from '../src/db/connectClient.ts';
import { StartupError } from '../src/StartupError.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/eightcount_dev';
const ENV_FILE_PATH = join(import.meta.dirname, '../../../.env');

export function getDevDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError(`DATABASE_URL must be a URL like ${DEFAULT_DATABASE_URL}`);
  }
  return databaseUrl;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the `postgres` database on the server of `databaseUrl`. */
async function runMaintenanceQuery(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<pg.QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

async function createDatabaseFromTemplate(databaseUrl: string, templateName: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'select from pg_database where datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  if (rowCount === 0) await createDatabaseFromTemplate(databaseUrl, 'template0');
}

/** Creates an empty database, or a copy of `templateUrl`, on the server of `DATABASE_URL`. Returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `eightcount_temp_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseFromTemplate(databaseUrl, templateUrl ? getDatabaseName(templateUrl) : 'template0');
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  // `with (force)` is refused to a role that is not a superuser while autovacuum runs in the database.
  await runMaintenanceQuery(
    databaseUrl,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [databaseName],
  );
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${pg.escapeIdentifier(databaseName)}`);
}
