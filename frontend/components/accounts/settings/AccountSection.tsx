import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useSignOut } from '@/hooks/accounts/auth/useSignOut';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOut = useSignOut();

  return (
    <>
      <SectionHeader title={t('settings.sections.account')} />
      <RowGroup>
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
