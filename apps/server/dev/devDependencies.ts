import type { Logger } from 'pino';
import { createLedgerGateway } from '../src/adapters/ledgerGateway.ts';
import type { PostgresServices } from '../src/connectPostgres.ts';
import type { Dependencies, Settings } from '../src/dependencies.ts';
import type { Mail } from '../src/ports/MailSender.ts';
import { createFakeClock, type FakeClock } from './fakes/fakeClock.ts';
import { createFakeErrorReporter, type FakeErrorReporter } from './fakes/fakeErrorReporter.ts';
import { createFakeMailSender, type FakeMailSender } from './fakes/fakeMailSender.ts';
import { createFakePushSender, type FakePushSender } from './fakes/fakePushSender.ts';
import { createFaultInjectingGateway, type FaultInjectingGateway } from './fakes/faultInjectingGateway.ts';

export interface DevDependencies extends Dependencies {
  clock: FakeClock;
  paymentGateway: FaultInjectingGateway;
  mailSender: FakeMailSender;
  pushSender: FakePushSender;
  errorReporter: FakeErrorReporter;
}

export interface DevOptions {
  logger: Logger;
  settings?: Partial<Settings>;
  onMail?: (mail: Mail) => void;
}

const DEV_SETTINGS: Settings = {
  tokenSecret: 'development-token-secret-not-for-production',
  publicUrl: 'http://localhost:3000',
  operator: {
    termsUrl: 'https://eightcount.example/terms',
    privacyUrl: 'https://eightcount.example/privacy',
    supportEmail: 'support@eightcount.example',
  },
  appLinks: { androidCertificateFingerprints: [] },
};

/** Combines the real database, job queue and ledger with a fake clock, mail sender and push sender. */
export function createDevDependencies(
  { database, ledgerDatabase, jobQueue, pubSub }: PostgresServices,
  { logger, settings, onMail }: DevOptions,
): DevDependencies {
  const clock = createFakeClock();
  return {
    settings: { ...DEV_SETTINGS, ...settings },
    logger,
    database,
    jobQueue,
    pubSub,
    clock,
    paymentGateway: createFaultInjectingGateway(createLedgerGateway(ledgerDatabase, clock)),
    mailSender: createFakeMailSender(onMail),
    pushSender: createFakePushSender(),
    errorReporter: createFakeErrorReporter(logger),
  };
}
