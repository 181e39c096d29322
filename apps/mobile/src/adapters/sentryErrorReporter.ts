import { captureException, init } from '@sentry/react-native';
import type { ErrorReporter } from '../ports/ErrorReporter';

/** Also captures JavaScript and native crashes. Sends nothing if `dsn` is empty. */
export function createSentryErrorReporter(dsn: string): ErrorReporter {
  // Breadcrumbs would record request URLs, which can hold a search text.
  if (dsn) init({ dsn, maxBreadcrumbs: 0 });
  return { report: (error, tags) => void captureException(error, { tags }) };
}
