import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { ApiError, hasErrorCode } from '@/services/api/errors';
import type { Topic } from '@/services/api/generated';
import { waitForRefetch } from '@/services/api/waitForRefetch';
import { invalidateTopics } from '@/services/invalidation';
import { showToast } from '@/stores/toastStore';

export interface ApiMutationOptions<Data, MutationError, Variables> extends UseMutationOptions<
  Data,
  MutationError,
  Variables
> {
  /** Shown as a toast before onSuccess runs. */
  successMessage?: string;
  /**
   * For an action whose screen stays open. It is pending until the screen shows its result, since
   * an idle button would invite a duplicate request, and each reload starts the tap guard.
   */
  isInPlace?: boolean;
}

/**
 * A mutation that refreshes what a live event of each of topics would: on success, and on a
 * conflict or a missing id, which show that the screen's data is stale.
 */
export function useApiMutation<Data, MutationError = Error, Variables = void>(
  topics: Topic[],
  { successMessage, isInPlace, ...options }: ApiMutationOptions<Data, MutationError, Variables>,
): UseMutationResult<Data, MutationError, Variables> {
  const refreshTopics = (): void => void invalidateTopics(topics.map((topic) => ({ topic })));
  return useMutation({
    ...options,
    meta: { isInPlace },
    async onSuccess(...parameters) {
      refreshTopics();
      if (isInPlace) await waitForRefetch();
      if (successMessage) showToast(successMessage);
      return options.onSuccess?.(...parameters);
    },
    async onError(error, ...parameters) {
      const isConflict = error instanceof ApiError && error.status === HttpStatusCode.Conflict;
      if (isConflict || hasErrorCode(error, 'forbidden')) refreshTopics();
      if (isInPlace) await waitForRefetch();
      return options.onError?.(error, ...parameters);
    },
  });
}
