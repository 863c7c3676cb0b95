import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '@/components/ui';
import type { Pupil } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';

import { DeletePupilSheet } from './DeletePupilSheet';
import { EnrollmentDateSheet, MovePupilSheet } from './EnrollmentSheets';
import { useWithdrawalMenu } from './useWithdrawalMenu';

type SheetName = 'menu' | 'move' | 'enrollmentDate' | 'deletion';

/** An admin's menu on a pupil's screen. It closes that screen after a deletion. */
export function PupilActionsButton({ pupil }: { pupil: Pupil }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const withdrawalMenu = useWithdrawalMenu(pupil);
  const sheetProps = { pupil, onClose: () => setSheetName(null) };

  const enrolledActions: SheetAction[] = [
    { icon: 'swap-horizontal', label: t('pupils.move.title'), onPress: () => setSheetName('move') },
    {
      icon: 'calendar',
      label: t('pupils.enrollmentDate.title'),
      onPress: () => setSheetName('enrollmentDate'),
    },
  ];
  const actions: SheetAction[] = [
    {
      icon: 'create',
      label: t('pupils.form.editTitle'),
      onPress: () =>
        navigation.navigate('PupilForm', { classId: pupil.class_id, pupilId: pupil.id }),
    },
    ...(pupil.withdrawn ? [] : enrolledActions),
    ...withdrawalMenu.actions,
    {
      icon: 'trash',
      label: t('pupils.deletion.action'),
      isDestructive: true,
      onPress: () => setSheetName('deletion'),
    },
  ];

  return (
    <>
      <IconButton
        icon="create-outline"
        label={t('pupils.actions.open')}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <ActionSheet title={formatFullName(pupil)} actions={actions} onClose={sheetProps.onClose} />
      )}
      {sheetName === 'move' && <MovePupilSheet {...sheetProps} />}
      {sheetName === 'enrollmentDate' && <EnrollmentDateSheet {...sheetProps} />}
      {withdrawalMenu.sheet}
      {sheetName === 'deletion' && (
        <DeletePupilSheet {...sheetProps} onDeleted={() => navigation.goBack()} />
      )}
    </>
  );
}
