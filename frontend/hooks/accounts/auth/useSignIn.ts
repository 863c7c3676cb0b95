import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useApiMutation } from '@/hooks/useApiMutation';
import { createSession, createSignInCode } from '@/services/api/generated';
import { startSession } from '@/services/session';
import { usePreferencesStore } from '@/stores/preferencesStore';

export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const language = usePreferencesStore((state) => state.language);
  return useApiMutation([], {
    mutationFn: (email) => createSignInCode({ body: { email, language } }),
  });
}

export function useSignIn(): UseMutationResult<void, Error, { email: string; code: string }> {
  const language = usePreferencesStore((state) => state.language);
  // With the same id, the code works again after a lost response or a failed account request.
  const [id] = useState(() => randomUUID());
  return useApiMutation([], {
    async mutationFn(credentials) {
      const { data: session } = await createSession({ body: { ...credentials, id, language } });
      await startSession(session.token);
    },
  });
}
