import type { Operator } from '@eightcount/contracts/account';
import type { Logger } from 'pino';
import type { Database } from './db/database.ts';
import type { JobQueue } from './jobs/jobQueue.ts';
import type { Clock } from './ports/Clock.ts';
import type { ErrorReporter } from './ports/ErrorReporter.ts';
import type { MailSender } from './ports/MailSender.ts';
import type { PaymentGateway } from './ports/PaymentGateway.ts';
import type { PushSender } from './ports/PushSender.ts';
import type { PubSub } from './realtime/pubSub.ts';

/** Each instance applies these limits on its own. */
export interface RequestLimits {
  userRequestsPerMinute: number;
  /** Per IP address, for requests that need no access token. */
  ipRequestsPerMinute: number;
  /** Per IP address and route, for requests that send a code, or check a code or a password. */
  credentialRequestsPerMinute: number;
  maxActiveRequestCount: number;
}

export interface Settings {
  /** Signs tokens and hashes sign-in codes. */
  tokenSecret: string;
  /** The origin at which phones and browsers reach the server, without a trailing slash. */
  publicUrl: string;
  operator: Operator;
  turn?: { urls: string[]; secret: string };
  /** Identifies the apps that may open links to `publicUrl`. */
  appLinks: { appleTeamId?: string; androidCertificateFingerprints: string[] };
  /** The addresses and CIDR ranges of the proxies whose `X-Forwarded-For` is trusted. */
  trustedProxies?: string[];
  /** The dev server has none. */
  limits?: RequestLimits;
}

export interface Dependencies {
  settings: Settings;
  logger: Logger;
  database: Database;
  jobQueue: JobQueue;
  pubSub: PubSub;
  clock: Clock;
  paymentGateway: PaymentGateway;
  mailSender: MailSender;
  pushSender: PushSender;
  errorReporter: ErrorReporter;
}

export interface ConnectedDependencies extends Dependencies {
  /** Waits for the queued jobs that are running, then closes every connection. */
  disconnect(): Promise<void>;
}
