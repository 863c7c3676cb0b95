import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';

export function FollowUpPriorityButton({ schoolId }: { schoolId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="flag-outline"
      label={t('cases.list.title')}
      onPress={() => navigation.navigate('FollowUpPriority', { schoolId })}
    />
  );
}
