export interface QueryState<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  error: unknown;
  refetch: () => unknown;
}

/** The state of several queries, for one QueryBoundary around the data derived from them. */
export function combineQueries<Data>(
  queries: QueryState<unknown>[],
  data: Data | undefined,
): QueryState<Data> {
  return {
    data,
    dataUpdatedAt: Math.max(...queries.map(({ dataUpdatedAt }) => dataUpdatedAt)),
    error: queries.find(({ error }) => error)?.error,
    refetch: () => queries.forEach((query) => query.refetch()),
  };
}
