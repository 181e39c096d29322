export interface ErrorReporter {
  report: (error: unknown, tags?: Record<string, string>) => void;
}
