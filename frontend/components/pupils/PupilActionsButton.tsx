import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuButton, type SheetAction } from '@/components/ui';
import type { Pupil } from '@/services/api/generated';
import { formatFullName } from '@/utils/formatting/names';

import { DeletePupilSheet } from './DeletePupilSheet';
import { EnrollmentDateSheet, MovePupilSheet } from './EnrollmentSheets';
import { useWithdrawalMenu } from './useWithdrawalMenu';

type SheetName = 'move' | 'enrollmentDate' | 'deletion';

/** An admin's menu on a pupil's screen. It closes that screen after a deletion. */
export function PupilActionsButton({ pupil }: { pupil: Pupil }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const withdrawalMenu = useWithdrawalMenu(pupil);
  const sheetProps = { pupil, onClose: () => setSheetName(null) };

  const actions: SheetAction[] = [
    {
      icon: 'create',
      label: t('pupils.form.editTitle'),
      onPress: () =>
        navigation.navigate('PupilForm', { classId: pupil.class_id, pupilId: pupil.id }),
    },
    {
      icon: 'swap-horizontal',
      label: t('pupils.move.title'),
      isHidden: pupil.withdrawn,
      onPress: () => setSheetName('move'),
    },
    {
      icon: 'calendar',
      label: t('pupils.enrollmentDate.title'),
      isHidden: pupil.withdrawn,
      onPress: () => setSheetName('enrollmentDate'),
    },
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
      <MenuButton
        icon="create-outline"
        label={t('pupils.actions.open')}
        title={formatFullName(pupil)}
        actions={actions}
      />
      {sheetName === 'move' && <MovePupilSheet {...sheetProps} />}
      {sheetName === 'enrollmentDate' && <EnrollmentDateSheet {...sheetProps} />}
      {withdrawalMenu.sheet}
      {sheetName === 'deletion' && (
        <DeletePupilSheet {...sheetProps} onDeleted={() => navigation.goBack()} />
      )}
    </>
  );
}
