import type { UseMutationResult } from '@tanstack/react-query';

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
  return useApiMutation([], {
    async mutationFn(credentials) {
      const { data: session } = await createSession({ body: { ...credentials, language } });
      await startSession(session.token);
    },
  });
}
