import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SupervisorsSheet } from '@/components/pupils/supervisors/SupervisorsSheet';
import { RegisterPrintButton } from '@/components/reports/printing/RegisterPrintButton';
import { RegisterSheet } from '@/components/reports/printing/RegisterSheet';
import { MenuButton, type SheetAction } from '@/components/ui';
import { useClassActions } from '@/hooks/pupils/classes/useClassActions';
import { useClassPermissions } from '@/hooks/pupils/classes/useClassPermissions';
import type { ClassWithPupils } from '@/hooks/pupils/classes/useClassWithPupils';

export function ClassMenuButton({
  classGroup,
  enrolledPupils,
  withdrawnPupils,
}: ClassWithPupils): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState<'register' | 'supervisors'>();
  const sheetProps = { classGroup, onClose: () => setSheetName(undefined) };
  const { canManage } = useClassPermissions(classGroup);
  const { archiveClass, restoreClass, deleteClass } = useClassActions(classGroup);
  if (!canManage) return <RegisterPrintButton classGroup={classGroup} />;

  const { id: classId, archived, attendance_rate } = classGroup;
  const hasPupils = enrolledPupils.length > 0;
  const actions: SheetAction[] = [
    {
      icon: 'create',
      label: t('classes.form.editTitle'),
      onPress: () => navigation.navigate('ClassForm', { classId }),
    },
    {
      icon: 'shield-checkmark',
      label: t('supervisors.title'),
      description: t('supervisors.menuDescription'),
      isHidden: archived,
      onPress: () => setSheetName('supervisors'),
    },
    {
      icon: 'people',
      label: t('groups.title'),
      description: t('groups.menuDescription'),
      isHidden: archived,
      onPress: () => navigation.navigate('PupilGroups', { classId }),
    },
    {
      icon: 'stats-chart',
      label: t('classes.actions.absences'),
      onPress: () => navigation.navigate('ClassAbsences', { classId }),
    },
    {
      icon: 'print',
      label: t('printing.registers.title'),
      description: t('printing.registers.hint'),
      onPress: () => setSheetName('register'),
    },
    {
      icon: 'notifications-off',
      label: t('members.unreachable.title'),
      isHidden: !hasPupils,
      onPress: () => navigation.navigate('UnreachableFamilies', { classId }),
    },
    {
      icon: 'school',
      label: t('classes.newYear.title'),
      description: t('classes.actions.newYearDescription'),
      isHidden: !hasPupils,
      onPress: () => navigation.navigate('NewYear', { classId }),
    },
    archived
      ? { icon: 'arrow-undo', label: t('classes.actions.restore'), onPress: restoreClass }
      : { icon: 'archive', label: t('classes.actions.archive'), onPress: archiveClass },
    {
      icon: 'trash',
      label: t('classes.actions.delete'),
      isDestructive: true,
      isHidden: hasPupils || withdrawnPupils.length > 0 || attendance_rate !== null,
      onPress: deleteClass,
    },
  ];

  return (
    <>
      <MenuButton title={classGroup.name} actions={actions} />
      {sheetName === 'register' && <RegisterSheet {...sheetProps} />}
      {sheetName === 'supervisors' && <SupervisorsSheet {...sheetProps} />}
    </>
  );
}
