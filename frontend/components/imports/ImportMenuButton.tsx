import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';

export function ImportMenuButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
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
  return (
    <>
      <IconButton
        icon="cloud-upload-outline"
        label={t('imports.menu')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet title={t('imports.menu')} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
