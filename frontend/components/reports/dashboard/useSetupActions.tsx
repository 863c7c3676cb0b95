import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteFlowSheets } from '@/components/members/InviteFlowSheets';
import { SmsParentsSheet } from '@/components/members/SmsParentsSheet';
import { LessonPickerSheet } from '@/components/pupils/classes/LessonPickerSheet';
import type { SheetAction } from '@/components/ui';
import { useInviteFlow } from '@/hooks/members/useInviteFlow';
import { useSchool } from '@/hooks/useMembership';
import type { SetupProgress } from '@/services/api/generated';
import type { SetupStep } from '@/utils/domain/setupSteps';

type SetupAction = SetupStep | 'roll';

interface SetupActions {
  openStep: (step: SetupAction) => void;
  /** The other ways to continue from each step, such as its whole-school import. */
  shortcuts: Record<SetupStep, SheetAction[]>;
  /** The sheets that openStep opens. */
  sheets: ReactElement;
}

type SetupState = Pick<SetupProgress, 'first_class_id'> & Partial<SetupProgress>;

export function useSetupActions({
  first_class_id: classId,
  has_teachers,
  has_invited_teachers,
}: SetupState): SetupActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool();
  const inviteFlow = useInviteFlow();
  const [sheetName, setSheetName] = useState<'sms' | 'roll'>();
  const closeSheet = (): void => setSheetName(undefined);
  const hasUninvitedTeachers = has_teachers && !has_invited_teachers;

  function openStep(step: SetupAction): void {
    if (step === 'sms' || step === 'roll') setSheetName(step);
    else if (step === 'rollMode') navigation.navigate('RollMode', { isSetup: true });
    else if (step === 'supervisors') navigation.navigate('RegisterSupervisors');
    else if (step === 'teachers' && hasUninvitedTeachers) navigation.navigate('InviteEveryone');
    else if (step === 'teachers') inviteFlow.selectRecipient('teacher');
    else if (step === 'classes' || classId === null) navigation.navigate('ClassForm');
    else navigation.navigate(step === 'pupils' ? 'ClassDetail' : 'ClassTimetable', { classId });
  }

  function buildImportAction(
    step: 'classes' | 'pupils' | 'timetable' | 'teachers',
    onPress: () => void,
  ): SheetAction {
    return { icon: 'cloud-upload-outline', label: t(`dashboard.setup.${step}.import`), onPress };
  }

  const takeRollAction: SheetAction = {
    icon: 'checkmark-done',
    label: t('dashboard.setup.takeFirstRoll'),
    onPress: () => openStep('roll'),
  };

  return {
    openStep,
    shortcuts: {
      classes: [buildImportAction('classes', () => navigation.navigate('ImportPupils', {}))],
      pupils: [buildImportAction('pupils', () => navigation.navigate('ImportPupils', {}))],
      // A lesson keeps the default roll mode.
      rollMode: [
        {
          icon: 'calendar',
          label: t('dashboard.setup.timetable.manual'),
          onPress: () => openStep('timetable'),
        },
      ],
      timetable: [buildImportAction('timetable', () => navigation.navigate('ImportTimetable'))],
      // For teachers who are already listed, Invite everyone offers the import.
      teachers: has_teachers
        ? [takeRollAction]
        : [buildImportAction('teachers', () => navigation.navigate('ImportStaff')), takeRollAction],
      supervisors: [takeRollAction],
      sms: [takeRollAction],
    },
    sheets: (
      <>
        <InviteFlowSheets flow={inviteFlow} />
        {sheetName === 'sms' && (
          <SmsParentsSheet scope={{ school_id: school.id }} onClose={closeSheet} />
        )}
        {sheetName === 'roll' && classId !== null && (
          <LessonPickerSheet classId={classId} onClose={closeSheet} />
        )}
      </>
    ),
  };
}
