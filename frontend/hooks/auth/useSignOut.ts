import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useQueuedRollCount } from '@/hooks/sync/useQueuedRollCount';
import { deleteAccount } from '@/services/api/generated';
import { showErrorToast } from '@/services/errorReporting';
import { signOut } from '@/services/signOut';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showToast } from '@/stores/toastStore';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const count = useQueuedRollCount();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: count > 0 ? t('settings.queuedRollCount', { count }) : t('settings.signOut.title'),
      message: t(count > 0 ? 'settings.signOut.queuedMessage' : 'settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await signOut().catch(showErrorToast);
  };
}

/** Returns a function that asks for confirmation, then deletes the account and signs out. */
export function useDeleteAccount(): () => Promise<void> {
  const { t } = useTranslation();
  const deletion = useMutation({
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
    if (isConfirmed) deletion.mutate();
  };
}
