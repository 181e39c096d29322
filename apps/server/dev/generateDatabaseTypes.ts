// Writes src/db/schema.ts from the migrations.
import { generate, PostgresDialect } from 'kysely-codegen';
import { join } from 'node:path';
import { pino } from 'pino';
import { createDatabase } from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { createTemporaryDatabase, dropDatabase } from './databases.ts';

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const database = createDatabase(databaseUrl, 1, pino());
  try {
    await migrateDatabase(database);
    const tables = await database.withoutPlugins().introspection.getTables();
    await generate({
      db: database.withoutPlugins(),
      dialect: new PostgresDialect({ dateParser: 'string' }),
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
    await database.destroy();
    await dropDatabase(databaseUrl);
  }
});
