import { readServiceAccount, toSettings, type Config } from '../config.ts';
import { connectPostgres } from '../connectPostgres.ts';
import type { ConnectedDependencies } from '../dependencies.ts';
import { createLogger } from '../logging/createLogger.ts';
import type { PushSender } from '../ports/PushSender.ts';
import { createFcmPushSender } from './fcmPushSender.ts';
import { createLedgerGateway } from './ledgerGateway.ts';
import { createSentryErrorReporter, type SentryErrorReporter } from './sentryErrorReporter.ts';
import { createSmtpMailSender } from './smtpMailSender.ts';
import { systemClock } from './systemClock.ts';

/** Discards each push. A rejection would make its job retry. */
const disabledPushSender: PushSender = { send: async () => 'sent' };

/** Migrates the database and creates the real adapters, for the server and for the operator's commands. */
export async function connectProductionDependencies(
  config: Config,
): Promise<ConnectedDependencies & { errorReporter: SentryErrorReporter }> {
  const logger = createLogger(config.LOG_LEVEL);
  const errorReporter = createSentryErrorReporter(logger, {
    dsn: config.SENTRY_DSN,
    environment: config.SENTRY_ENVIRONMENT,
  });
  const pushSender = config.FCM_CREDENTIALS_FILE
    ? createFcmPushSender(readServiceAccount(config.FCM_CREDENTIALS_FILE))
    : disabledPushSender;
  const postgres = await connectPostgres(config.DATABASE_URL, logger, config.DATABASE_POOL_SIZE);

  return {
    settings: toSettings(config),
    logger,
    database: postgres.database,
    jobQueue: postgres.jobQueue,
    pubSub: postgres.pubSub,
    clock: systemClock,
    paymentGateway: createLedgerGateway(postgres.ledgerDatabase, systemClock),
    mailSender: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    pushSender,
    errorReporter,
    async disconnect() {
      await postgres.disconnect();
      await errorReporter.flush();
    },
  };
}
