import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';

export function AbsentTodayRow({ schoolId }: { schoolId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      isOutlined
      title={t('dashboard.absences.todayTitle')}
      subtitle={t('dashboard.absences.hint')}
      leading={<IconCircle name="call" tone="accent" />}
      onPress={() => navigation.navigate('AbsentPupils', { schoolId })}
    />
  );
}
