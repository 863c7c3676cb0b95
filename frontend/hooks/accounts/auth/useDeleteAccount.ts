import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { deleteAccount } from '@/services/api/generated';
import { signOut } from '@/services/signOut';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

/** Returns a function that asks for confirmation, then deletes the account and signs out. */
export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const deleteMutation = useApiMutation([], {
    mutationFn: () => deleteAccount().then(signOut),
    onSuccess: () => showToast(t('settings.accountDeletion.sent')),
  });

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.accountDeletion.title'),
      message: t('settings.accountDeletion.message'),
      confirmLabel: t('settings.accountDeletion.label'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  };
}
