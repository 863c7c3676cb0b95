import { useTranslation } from 'react-i18next';

import { useQueuedRollCount } from '@/hooks/rolls/sync/useQueuedRollCount';
import { showErrorToast } from '@/services/errorReporting';
import { signOut } from '@/services/signOut';
import { requestConfirmation } from '@/stores/confirmationStore';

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
