import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/auth/useSignOut';
import { useConfirmedMutation } from '@/hooks/useConfirmedMutation';
import { useAccount } from '@/hooks/useMembership';
import { deleteAccount } from '@/services/api/generated';
import { signOut } from '@/services/signOut';
import { formatAddress } from '@/utils/domain/addresses';

/** Replaces Settings for an account that has no membership. */
export function AccountMenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = formatAddress(useAccount());
  const confirmSignOut = useSignOut();
  const deletion = useConfirmedMutation([], {
    getConfirmation: () => ({
      title: t('settings.accountDeletion.title'),
      message: t('settings.accountDeletion.message'),
      confirmLabel: t('settings.accountDeletion.label'),
      isDestructive: true,
    }),
    mutationFn: () => deleteAccount().then(signOut),
    successMessage: t('settings.accountDeletion.sent'),
  });

  return (
    <MenuButton
      icon="person-outline"
      label={t('settings.sections.account')}
      title={t('settings.sections.account')}
      subtitle={address}
      actions={[
        {
          icon: 'shield-checkmark',
          label: t('auth.privacy'),
          onPress: () => navigation.navigate('Privacy'),
        },
        { icon: 'log-out', label: t('settings.signOut.label'), onPress: confirmSignOut },
        {
          icon: 'trash',
          label: t('settings.accountDeletion.label'),
          isDestructive: true,
          onPress: deletion.confirmAndMutate,
        },
      ]}
    />
  );
}
