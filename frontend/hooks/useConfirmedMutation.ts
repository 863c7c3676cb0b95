import type { Topic } from '@/services/api/generated';
import { type ConfirmationRequest, requestConfirmation } from '@/stores/confirmationStore';

import { type ApiMutationOptions, useApiMutation } from './useApiMutation';

export interface ConfirmedMutation<Variables = void> {
  isPending: boolean;
  confirmAndMutate: (variables: Variables) => Promise<void>;
}

/** A mutation that runs only after the user confirms the dialog that getConfirmation describes. */
export function useConfirmedMutation<Data, Variables = void>(
  topics: Topic[],
  {
    getConfirmation,
    ...options
  }: ApiMutationOptions<Data, Error, Variables> & {
    getConfirmation: (variables: NoInfer<Variables>) => ConfirmationRequest;
  },
): ConfirmedMutation<Variables> {
  const { mutate, isPending } = useApiMutation(topics, options);

  return {
    isPending,
    async confirmAndMutate(variables) {
      if (await requestConfirmation(getConfirmation(variables))) mutate(variables);
    },
  };
}
