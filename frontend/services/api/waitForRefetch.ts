import { queryClient } from './queryClient';

/** Resolves once no query is fetching. A query's own promise would reject when it is restarted. */
export async function waitForRefetch(): Promise<void> {
  if (queryClient.isFetching() === 0) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe(() => {
      if (queryClient.isFetching() > 0) return;
      unsubscribe();
      resolve();
    });
  });
}
