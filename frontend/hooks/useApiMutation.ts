import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { Topic } from '@/services/api/generated';
import { invalidateTopics } from '@/services/invalidation';

/** A mutation that, on success, refreshes what a live event of each of topics would. */
export function useApiMutation<Data, MutationError = Error, Variables = void>(
  topics: Topic[],
  options: UseMutationOptions<Data, MutationError, Variables>,
): UseMutationResult<Data, MutationError, Variables> {
  return useMutation({
    ...options,
    onSuccess(...parameters) {
      void invalidateTopics(topics.map((topic) => ({ topic })));
      return options.onSuccess?.(...parameters);
    },
  });
}
