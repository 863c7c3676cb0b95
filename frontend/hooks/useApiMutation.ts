import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { HttpStatusCode } from 'axios';

import { ApiError, hasErrorCode } from '@/services/api/errors';
import type { Topic } from '@/services/api/generated';
import { invalidateTopics } from '@/services/invalidation';
import { showToast } from '@/stores/toastStore';

export interface ApiMutationOptions<Data, MutationError, Variables> extends UseMutationOptions<
  Data,
  MutationError,
  Variables
> {
  /** Shown as a toast before onSuccess runs. */
  successMessage?: string;
}

/**
 * A mutation that refreshes what a live event of each of topics would: on success, and on a
 * conflict or a missing id, which show that the screen's data is stale.
 */
export function useApiMutation<Data, MutationError = Error, Variables = void>(
  topics: Topic[],
  { successMessage, ...options }: ApiMutationOptions<Data, MutationError, Variables>,
): UseMutationResult<Data, MutationError, Variables> {
  const refreshTopics = (): void => void invalidateTopics(topics.map((topic) => ({ topic })));
  return useMutation({
    ...options,
    onSuccess(...parameters) {
      refreshTopics();
      if (successMessage) showToast(successMessage);
      return options.onSuccess?.(...parameters);
    },
    onError(error, ...parameters) {
      const isConflict = error instanceof ApiError && error.status === HttpStatusCode.Conflict;
      if (isConflict || hasErrorCode(error, 'forbidden')) refreshTopics();
      return options.onError?.(error, ...parameters);
    },
  });
}
