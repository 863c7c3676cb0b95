import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/accounts/auth/useDeleteAccount';
import { useSignOut } from '@/hooks/accounts/auth/useSignOut';
import { useAccount } from '@/hooks/useMembership';
import { formatAddress } from '@/utils/domain/addresses';

/** Replaces Settings for an account that has no membership. */
export function AccountMenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const address = formatAddress(useAccount());
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="person-outline"
        label={t('settings.sections.account')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={t('settings.sections.account')}
          subtitle={address}
          onClose={() => setIsOpen(false)}
          actions={[
            {
              icon: 'shield-checkmark',
              label: t('auth.privacy'),
              onPress: () => navigation.navigate('Privacy'),
            },
            { icon: 'log-out', label: t('settings.signOut.label'), onPress: signOut },
            {
              icon: 'trash',
              label: t('settings.accountDeletion.label'),
              isDestructive: true,
              onPress: deleteAccount,
            },
          ]}
        />
      )}
    </>
  );
}
