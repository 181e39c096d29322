// Writes src/db/schema.ts from the migrations.
import { Kysely, PostgresDialect } from 'kysely';
import { generate, PostgresDialect as GeneratorDialect } from 'kysely-codegen';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { createDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = createDatabase(databaseUrl, 1, pino());
  // Introspection expects the column names of its own queries in snake case.
  const plainDatabase = new Kysely({
    dialect: new PostgresDialect({ pool: new pg.Pool({ connectionString: databaseUrl }) }),
  });
  try {
    await migrateDatabase(database);
    const tables = await plainDatabase.introspection.getTables();
    await generate({
      db: plainDatabase,
      dialect: new GeneratorDialect({ dateParser: 'string' }),
      camelCase: true,
      outFile: join(import.meta.dirname, '../src/db/schema.ts'),
      typeMapping: { int8: 'number' },
      customImports: { CurrencyCode: '@eightcount/domain/currencies', Role: '@eightcount/domain/roles' },
      overrides: {
        columns: {
          'users.roles': 'Generated<Role[]>',
          ...Object.fromEntries(tables.map((table) => [`${table.name}.currency`, 'CurrencyCode'])),
        },
      },
    });
  } finally {
    await Promise.all([database.destroy(), plainDatabase.destroy()]);
    await dropDatabase(databaseUrl);
  }
});
