import { sql } from 'kysely';
import { PgBoss } from 'pg-boss';
import { pino } from 'pino';
import { expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { connectPostgres } from '../../src/connectPostgres.ts';

/** Enqueues a job on a database without workers, and takes it as an instance that then dies would. */
async function createAbandonedJob() {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const { database, jobQueue, disconnect } = await connectPostgres(databaseUrl, pino({ level: 'silent' }));
  const boss = await new PgBoss({ connectionString: databaseUrl, schedule: false, supervise: false }).start();
  onTestFinished(async () => {
    await Promise.all([boss.stop(), disconnect()]);
    await dropDatabase(databaseUrl);
  });

  await database
    .transaction()
    .execute((transaction) =>
      jobQueue.enqueue(transaction, 'refreshCatalog', { instructorId: 'instructor-1' }),
    );
  await boss.fetch('refreshCatalog');
  return { database, boss };
}

test('retries a job whose instance has sent no heartbeat for over 10 s', async () => {
  const { database, boss } = await createAbandonedJob();
  await sql`update pgboss.job set heartbeat_on = now() - interval '11 seconds'`.execute(database);
  await sql`update pgboss.queue set monitor_claim_on = null, monitor_on = null`.execute(database);

  await boss.supervise();

  expect(await boss.findJobs('refreshCatalog')).toMatchObject([{ state: 'retry' }]);
});
