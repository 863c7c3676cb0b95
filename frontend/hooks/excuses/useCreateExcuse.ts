import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useCreateMutation } from '@/hooks/useCreateMutation';
import { createExcuse, type Excuse, type ExcuseCreate } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';

export function useCreateExcuse(): UseMutationResult<Excuse, Error, ExcuseCreate> {
  const { t } = useTranslation();
  return useCreateMutation<Excuse, ExcuseCreate>(['excuses', 'alerts'], {
    create: createExcuse,
    isInPlace: true,
    onSuccess: ({ state }) => showToast(t(`excuses.toast.${state}`)),
  });
}
