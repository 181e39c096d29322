import { pino } from 'pino';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { connectPostgres } from '../../src/connectPostgres.ts';
import { runEntryPoint } from '../../src/runEntryPoint.ts';

let templateDatabaseUrl;

/** Migrates the template database that each test file clones. */
export async function setup(project) {
  await runEntryPoint(async () => {
    templateDatabaseUrl = await createTemporaryDatabase();
  });
  const postgres = await connectPostgres(templateDatabaseUrl, pino({ level: 'error' }));
  await postgres.disconnect();
  project.provide('templateDatabaseUrl', templateDatabaseUrl);
}

export async function teardown() {
  await dropDatabase(templateDatabaseUrl);
}
