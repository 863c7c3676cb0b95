import { hashKey, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isInputError } from '@/services/api/errors';
import type { Topic } from '@/services/api/generated';

import { type ApiMutationOptions, useApiMutation } from './useApiMutation';

interface CreateOptions<Resource, Body> extends ApiMutationOptions<Resource, Error, Body> {
  /** The route's generated function, such as createPupil. */
  create: (request: { body: Body }) => Promise<{ data: Resource }>;
  /**
   * Applies input that was edited after a lost response to the resource that the first request
   * may have created. Without it, edited input creates another resource.
   */
  update?: (resource: Resource, body: Body) => Promise<{ data: Resource }>;
}

/** A POST that adds a client `id` to its body, and repeats that id until a response arrives. */
export function useCreateMutation<Resource, Body extends { id?: string }>(
  topics: Topic[],
  { create, update, ...options }: CreateOptions<Resource, Body>,
): UseMutationResult<Resource, Error, Body> {
  const unconfirmedIdsByBody = useRef(new Map<string, string>());

  return useApiMutation(topics, {
    ...options,
    async mutationFn(body) {
      const ids = unconfirmedIdsByBody.current;
      const bodyHash = hashKey([body]);
      const [firstId] = ids.values();
      const id = (update ? firstId : ids.get(bodyHash)) ?? randomUUID();
      ids.set(bodyHash, id);

      const creation = await create({ body: { ...body, id } }).catch((error: unknown) => {
        if (isInputError(error)) ids.delete(bodyHash);
        throw error;
      });
      const { data } = update && ids.size > 1 ? await update(creation.data, body) : creation;
      ids.clear();
      return data;
    },
  });
}
