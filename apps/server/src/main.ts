import { pino } from 'pino';
import { createLedgerGateway } from './adapters/ledgerGateway.ts';
import { createLogErrorReporter } from './adapters/logErrorReporter.ts';
import { createSmtpMailSender } from './adapters/smtpMailSender.ts';
import { systemClock } from './adapters/systemClock.ts';
import { createApp } from './app.ts';
import { parseConfig } from './config.ts';
import { connectPostgres } from './connectPostgres.ts';
import type { Dependencies } from './dependencies.ts';
import { startJobs } from './startJobs.ts';
import { runEntryPoint } from './StartupError.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const logger = pino();
  const { database, ledgerDatabase, jobQueue, pubSub } = await connectPostgres(config.DATABASE_URL, logger);

  const dependencies: Dependencies = {
    settings: {
      tokenSecret: config.TOKEN_SECRET,
      publicUrl: config.PUBLIC_URL,
      operator: {
        termsUrl: config.TERMS_URL,
        privacyUrl: config.PRIVACY_URL,
        supportEmail: config.SUPPORT_EMAIL,
      },
      appLinks: { androidCertificateFingerprints: [] },
    },
    logger,
    database,
    jobQueue,
    pubSub,
    clock: systemClock,
    paymentGateway: createLedgerGateway(ledgerDatabase, systemClock),
    mailSender: createSmtpMailSender(config.SMTP_URL, config.MAIL_FROM),
    pushSender: { send: () => Promise.reject(new Error('No push service is configured')) },
    errorReporter: createLogErrorReporter(logger),
  };

  const app = await createApp(dependencies);
  await app.listen({ host: config.HOST, port: config.PORT });
  const scheduler = await startJobs(dependencies);
  scheduler.start();
});
