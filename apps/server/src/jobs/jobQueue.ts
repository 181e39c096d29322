import { fromKysely, PgBoss, type Job, type JobResult } from 'pg-boss';
import type { Logger } from 'pino';
import type { Transaction } from '../db/database.ts';
import { JOB_NAMES, type JobName, type JobPayloads } from './jobPayloads.ts';

export interface JobQueue {
  /** The job exists only if `transaction` commits. */
  enqueue<Name extends JobName>(
    transaction: Transaction,
    name: Name,
    payload: JobPayloads[Name],
  ): Promise<void>;
  startWorker<Name extends JobName>(
    name: Name,
    handleJob: (payload: JobPayloads[Name]) => Promise<void>,
  ): Promise<void>;
  /** Resolves when this instance's workers have run every job that is ready. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

const BOSS_OPTIONS = {
  max: 3,
  schedule: false,
  // A missed heartbeat is noticed only when both of these intervals have passed.
  superviseIntervalSeconds: 10,
  monitorIntervalSeconds: 10,
  maintenanceIntervalSeconds: 600,
};
const QUEUE_OPTIONS = {
  // Ten retries with these delays outlast an outage of over an hour.
  retryLimit: 10,
  retryDelay: 5,
  retryBackoff: true,
  expireInSeconds: 120,
  // Retries the jobs of an instance that crashed, long before they expire.
  heartbeatSeconds: 10,
  // Each monitoring pass counts the finished jobs too.
  deleteAfterSeconds: 3600,
};
/** The jobs of a batch run concurrently, and share their queries. Each e-mail opens an SMTP connection. */
const BATCH_SIZE_BY_JOB_NAME: Record<JobName, number> = {
  deliverPushes: 100,
  deliverMails: 20,
  refreshCatalog: 20,
};
const WORKER_OPTIONS = {
  burstWhenBatchFull: true,
  pollingIntervalSeconds: 0.5,
  perJobResults: true,
} as const;

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ ...BOSS_OPTIONS, connectionString: databaseUrl });
  boss.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
  await boss.start();
  for (const name of JOB_NAMES) await boss.createQueue(name, QUEUE_OPTIONS);

  async function runJob<Payload>(
    job: Job<Payload>,
    handleJob: (payload: Payload) => Promise<void>,
  ): Promise<JobResult> {
    try {
      await handleJob(job.data);
      return { id: job.id, status: 'completed' };
    } catch (error) {
      logger.error({ err: error, jobName: job.name, jobId: job.id }, 'Job failed');
      return { id: job.id, status: 'failed' };
    }
  }

  return {
    async enqueue(transaction, name, payload) {
      await boss.send(name, payload, { db: fromKysely(transaction) });
    },
    async startWorker(name, handleJob) {
      const options = { ...WORKER_OPTIONS, batchSize: BATCH_SIZE_BY_JOB_NAME[name] };
      await boss.work(name, options, (jobs: Job<JobPayloads[typeof name]>[]) =>
        Promise.all(jobs.map((job) => runJob(job, handleJob))),
      );
    },
    async drain() {
      await boss.drain();
    },
    stop: () => boss.stop(),
  };
}
