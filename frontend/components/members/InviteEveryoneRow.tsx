import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';

export function InviteEveryoneRow({ isForParents }: { isForParents?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      isOutlined
      title={t('members.batch.title')}
      subtitle={t('members.batch.description')}
      leading={<IconCircle name="paper-plane" />}
      onPress={() => navigation.navigate('InviteEveryone', { isForParents })}
    />
  );
}
