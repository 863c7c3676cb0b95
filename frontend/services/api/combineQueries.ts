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

/** The state of query, with the data of storedCopy if that is more recent. */
export function preferNewerData<Data>(
  query: QueryState<Data>,
  storedCopy: { data: NoInfer<Data>; updatedAt: number } | undefined,
): QueryState<Data> {
  if (!storedCopy || storedCopy.updatedAt <= query.dataUpdatedAt) return query;
  return { ...combineQueries([query], storedCopy.data), dataUpdatedAt: storedCopy.updatedAt };
}
