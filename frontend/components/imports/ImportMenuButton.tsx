import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type SheetAction } from '@/components/ui';

export function ImportMenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t('imports.menu');
  const actions: SheetAction[] = [
    {
      icon: 'people',
      label: t('imports.pupils.title'),
      onPress: () => navigation.navigate('ImportPupils', {}),
    },
    {
      icon: 'calendar',
      label: t('imports.timetable.title'),
      onPress: () => navigation.navigate('ImportTimetable'),
    },
    {
      icon: 'school',
      label: t('imports.staff.title'),
      onPress: () => navigation.navigate('ImportStaff'),
    },
  ];
  return <MenuButton icon="cloud-upload-outline" label={label} title={label} actions={actions} />;
}
