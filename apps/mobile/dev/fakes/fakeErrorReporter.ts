import type { ErrorReporter } from '../../src/ports/ErrorReporter';

interface FakeErrorReporter extends ErrorReporter {
  reports: { error: unknown; tags?: Record<string, string> }[];
}

export function createFakeErrorReporter(): FakeErrorReporter {
  const reports: FakeErrorReporter['reports'] = [];
  return { reports, report: (error, tags) => reports.push({ error, tags }) };
}
