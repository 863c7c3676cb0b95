import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaveSheet } from '@/components/cases/LeaveSheet';
import type { SheetAction } from '@/components/ui';
import type { PupilEnrollment } from '@/utils/domain/pupilValues';

import { ReenrollmentSheet, WithdrawalSheet } from './EnrollmentSheets';

const SHEETS = { leave: LeaveSheet, withdrawal: WithdrawalSheet, reenrollment: ReenrollmentSheet };

interface WithdrawalMenu {
  actions: SheetAction[];
  /** The sheet of the selected action. */
  sheet: ReactElement | null;
}

/** The menu entries for leave, withdrawal and return that apply to the pupil. */
export function useWithdrawalMenu(pupil: PupilEnrollment | undefined): WithdrawalMenu {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  if (!pupil) return { actions: [], sheet: null };

  const isOnLeave = pupil.withdrawal_reason === 'leave';
  const actions: SheetAction[] = [];
  if (pupil.withdrawn) {
    actions.push({
      icon: 'enter',
      label: t(isOnLeave ? 'cases.leave.recordReturn' : 'pupils.reenrollment.title'),
      onPress: () => setSheetName('reenrollment'),
    });
  }
  if (!pupil.withdrawn || isOnLeave) {
    actions.push(
      {
        icon: 'pause',
        label: t(isOnLeave ? 'cases.leave.change' : 'cases.leave.title'),
        description: isOnLeave ? undefined : t('cases.leave.description'),
        onPress: () => setSheetName('leave'),
      },
      {
        icon: 'exit',
        label: t('pupils.withdrawal.title'),
        description: t('pupils.withdrawal.description'),
        onPress: () => setSheetName('withdrawal'),
      },
    );
  }
  const OpenSheet = sheetName && SHEETS[sheetName];
  return {
    actions,
    sheet: OpenSheet && <OpenSheet pupil={pupil} onClose={() => setSheetName(null)} />,
  };
}
