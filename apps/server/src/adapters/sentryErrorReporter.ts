import * as Sentry from '@sentry/node';
import type { Logger } from 'pino';
import { redactError } from '../logging/redaction.ts';
import type { ErrorReporter } from '../ports/ErrorReporter.ts';

export interface SentryErrorReporter extends ErrorReporter {
  /** Waits for the reports that are not yet sent. Call before the process exits. */
  flush(): Promise<void>;
}

const FLUSH_TIMEOUT_MS = 2000;

/** Logs each error and, if `options.dsn` is set, sends it to Sentry. */
export function createSentryErrorReporter(
  logger: Logger,
  options: { dsn: string | undefined; environment: string },
): SentryErrorReporter {
  if (options.dsn) {
    // The default integrations instrument each request, and attach its URL and body to reports.
    Sentry.initWithoutDefaultIntegrations({
      ...options,
      integrations: [Sentry.linkedErrorsIntegration(), Sentry.nodeContextIntegration()],
    });
  }
  return {
    report(error, tags) {
      logger.error({ err: error, ...tags }, 'Error reported');
      Sentry.captureException(redactError(error), { tags });
    },
    async flush() {
      await Sentry.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
