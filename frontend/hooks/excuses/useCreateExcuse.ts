import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCreateMutation } from '@/hooks/useCreateMutation';
import { createExcuse, type Excuse, type ExcuseCreate } from '@/services/api/generated';
import { waitForRefetch } from '@/services/api/waitForRefetch';
import { showToast } from '@/stores/toastStore';

export function useCreateExcuse(): UseMutationResult<Excuse, Error, ExcuseCreate> {
  const { t } = useTranslation();
  return useCreateMutation<Excuse, ExcuseCreate>(['excuses', 'alerts'], {
    create: createExcuse,
    async onSuccess({ state }) {
      showToast(t(`excuses.toast.${state}`));
      await waitForRefetch();
    },
  });
}
