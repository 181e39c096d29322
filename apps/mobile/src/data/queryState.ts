/** The part of a query that a screen needs to show its loading, error and content states. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Joins queries that load in parallel into one for `QueryView`. It has data once each of them has. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const isLoaded = entries.every(([, query]) => query.data !== undefined);
  return {
    data: isLoaded
      ? (Object.fromEntries(entries.map(([name, query]) => [name, query.data])) as Data)
      : undefined,
    error: entries.map(([, query]) => query.error).find((error) => error !== null) ?? null,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}
