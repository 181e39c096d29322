import type { Logger } from 'pino';
import type { ErrorReporter } from '../../src/ports/ErrorReporter.ts';

export interface FakeErrorReporter extends ErrorReporter {
  reports: { error: unknown; tags?: Record<string, string> }[];
}

export function createFakeErrorReporter(logger: Logger): FakeErrorReporter {
  const reports: FakeErrorReporter['reports'] = [];
  return {
    reports,
    report(error, tags) {
      reports.push({ error, tags });
      logger.error({ err: error, ...tags });
    },
  };
}
