import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/auth/useSignOut';
import { useAccount } from '@/hooks/useMembership';
import { ADDRESS_ICONS, ADDRESS_KINDS, formatAddress } from '@/utils/domain/addresses';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const signOut = useSignOut();

  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <RowGroup>
        {ADDRESS_KINDS.map((kind) => (
          <ListRow
            key={kind}
            title={t(`auth.change.titles.${kind}`)}
            subtitle={formatAddress({ [kind]: account[kind] }) || t('auth.change.none')}
            leading={<IconCircle name={ADDRESS_ICONS[kind]} />}
            onPress={() => navigation.navigate('ChangeAddress', { kind })}
          />
        ))}
        <ListRow
          title={t('settings.joinAnother')}
          subtitle={t('settings.joinAnotherDescription')}
          leading={<IconCircle name="add" />}
          onPress={() => navigation.navigate('JoinSchool')}
        />
        <ListRow
          title={t('auth.privacy')}
          leading={<IconCircle name="shield-checkmark" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          title={t('settings.signOut.label')}
          leading={<IconCircle name="log-out" />}
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          title={t('settings.deletion.label')}
          titleColor="danger"
          leading={<IconCircle name="trash" tone="danger" />}
          onPress={() => navigation.navigate('RequestDeletion')}
        />
      </RowGroup>
    </>
  );
}
