import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useApiMutation } from '@/hooks/useApiMutation';
import { useAccount } from '@/hooks/useMembership';
import type { Membership } from '@/services/api/generated';
import { showErrorToast } from '@/services/errorReporting';
import { disablePush, enablePush } from '@/services/notifications/pushRegistration';
import { requestConfirmation } from '@/stores/confirmationStore';
import { setPushOptIn } from '@/stores/pushStore';
import { showToast } from '@/stores/toastStore';
import { hasPermission } from '@/utils/domain/permissions';

interface PushActions {
  /** To show before the system prompt. */
  explanation: string;
  isPending: boolean;
  enableNotifications: () => void;
  disableNotifications: () => void;
  declineNotifications: () => void;
  offerSystemSettings: () => Promise<void>;
}

function selectExplanation(memberships: Membership[]): 'staff' | 'parent' | 'teacher' {
  if (memberships.some((membership) => hasPermission(membership, 'workOnCases'))) return 'staff';
  const isParent = memberships.some((membership) => hasPermission(membership, 'viewChildren'));
  return isParent ? 'parent' : 'teacher';
}

export function usePushActions(): PushActions {
  const { t } = useTranslation();
  const { id: accountId, memberships } = useAccount();

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('notifications.deniedTitle'),
      message: t('notifications.deniedMessage'),
      confirmLabel: t('notifications.openSettings'),
      cancelLabel: t('common.notNow'),
    });
    if (!isConfirmed) return;
    // The token is then registered when the app returns with the permission.
    setPushOptIn(accountId, true);
    await Linking.openSettings().catch(showErrorToast);
  }

  const enableMutation = useApiMutation([], {
    mutationFn: () => enablePush(accountId),
    onSuccess(permission) {
      if (permission === 'granted') showToast(t('notifications.turnedOn'));
    },
  });
  const disableMutation = useApiMutation([], {
    mutationFn: () => disablePush(accountId),
    successMessage: t('notifications.turnedOff'),
  });

  return {
    explanation: t(`notifications.explanation.${selectExplanation(memberships)}`),
    isPending: enableMutation.isPending || disableMutation.isPending,
    enableNotifications: enableMutation.mutate,
    disableNotifications: disableMutation.mutate,
    declineNotifications: () => setPushOptIn(accountId, false),
    offerSystemSettings,
  };
}
