import type { Logger } from 'pino';
import type { ErrorReporter } from '../ports/ErrorReporter.ts';

export function createLogErrorReporter(logger: Logger): ErrorReporter {
  return { report: (error, tags) => logger.error({ err: error, ...tags }) };
}
