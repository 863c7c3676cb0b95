import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, TextLink } from '@/components/ui';
import { useServerUrl } from '@/hooks/accounts/auth/useServer';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSignInStore } from '@/stores/signInStore';
import { formatServerUrl } from '@/utils/domain/serverUrls';

export function ServerCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const hasInvite = useSignInStore(({ inviteCode }) => inviteCode !== undefined);
  return (
    <ListRow
      isOutlined
      title={t(hasInvite ? 'auth.server.invitation' : 'auth.server.title')}
      subtitle={formatServerUrl(useServerUrl())}
      leading={!isNarrow && <IconCircle name="school" />}
      trailing={
        <TextLink
          label={t('auth.server.change')}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      }
    />
  );
}
