import { useTranslation } from 'react-i18next';

import { useQueuedRollCount } from '@/hooks/rolls/sync/useQueuedRollCount';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { showErrorToast } from '@/services/errorReporting';
import { selectQueuedMessages } from '@/services/offline/selectors';
import { signOut } from '@/services/signOut';
import { requestConfirmation } from '@/stores/confirmationStore';
import { joinDetails } from '@/utils/formatting/text';

/** Returns a function that asks for confirmation, then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const rollCount = useQueuedRollCount();
  const messageCount = useOfflineStore((store) => selectQueuedMessages(store).length);
  const unsentSummary = joinDetails(
    rollCount > 0 && t('settings.queuedRollCount', { count: rollCount }),
    messageCount > 0 && t('settings.queuedMessageCount', { count: messageCount }),
  );

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: unsentSummary || t('settings.signOut.title'),
      message: t(unsentSummary ? 'settings.signOut.queuedMessage' : 'settings.signOut.message'),
      confirmLabel: t('settings.signOut.label'),
      isDestructive: unsentSummary !== '',
    });
    if (isConfirmed) await signOut().catch(showErrorToast);
  };
}
