import { type ChangeEvent, invalidateAffectedQueries } from './api/topics';
import { expireDownloads } from './offline/sync';
import { requestSync } from './offline/syncScheduler';

/** Refreshes the queries and the offline data. Resolves after the focused screen's refetch. */
export function invalidateTopics(changes: ChangeEvent[]): Promise<void> {
  expireDownloads(changes);
  void requestSync();
  return invalidateAffectedQueries(changes);
}
