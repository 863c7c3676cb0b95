import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InviteFlowSheets } from '@/components/members/InviteFlowSheets';
import { SmsParentsSheet } from '@/components/members/SmsParentsSheet';
import { LessonPickerSheet } from '@/components/pupils/classes/LessonPickerSheet';
import { ActionSheet, type SheetAction } from '@/components/ui';
import { useInviteFlow } from '@/hooks/members/useInviteFlow';
import { useSchool } from '@/hooks/useMembership';
import type { SetupProgress } from '@/services/api/generated';
import type { SetupStep } from '@/utils/domain/setupSteps';

type SetupAction = SetupStep | 'roll';
type MenuStep = 'pupils' | 'timetable' | 'teachers';

interface SetupActions {
  openStep: (step: SetupAction) => void;
  /** A second way to continue from each step, in one tap. */
  shortcuts: Record<SetupStep, SheetAction>;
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
  const [sheetName, setSheetName] = useState<MenuStep | 'sms' | 'roll'>();
  const closeSheet = (): void => setSheetName(undefined);
  const hasUninvitedTeachers = has_teachers && !has_invited_teachers;

  function openClassScreen(routeName: 'ClassDetail' | 'ClassTimetable'): void {
    if (classId) navigation.navigate(routeName, { classId });
    else navigation.navigate('ClassForm');
  }

  function buildImportAction(step: MenuStep, onPress: () => void): SheetAction {
    const description = t(`dashboard.setup.${step}.fileHint`);
    return { icon: 'cloud-upload', label: t('imports.menu'), description, onPress };
  }

  const inviteEveryoneAction: SheetAction = {
    icon: 'people',
    label: t('dashboard.setup.teachers.listed'),
    onPress: () => navigation.navigate('InviteEveryone'),
  };
  const addPupilsAction: SheetAction = {
    icon: 'person-add',
    label: t('dashboard.setup.pupils.manual'),
    onPress: () => openClassScreen('ClassDetail'),
  };
  const addLessonsAction: SheetAction = {
    icon: 'calendar',
    label: t('dashboard.setup.timetable.manual'),
    onPress: () => openClassScreen('ClassTimetable'),
  };
  const takeRollAction: SheetAction = {
    icon: 'checkmark-done',
    label: t('dashboard.setup.takeFirstRoll'),
    onPress: () => setSheetName('roll'),
  };
  const menus: Record<MenuStep, SheetAction[]> = {
    pupils: [
      buildImportAction('pupils', () => navigation.navigate('ImportPupils', {})),
      addPupilsAction,
    ],
    timetable: [
      buildImportAction('timetable', () => navigation.navigate('ImportTimetable')),
      addLessonsAction,
    ],
    teachers: [
      buildImportAction('teachers', () => navigation.navigate('ImportStaff')),
      ...(has_teachers ? [inviteEveryoneAction] : []),
      {
        icon: 'person-add',
        label: t('dashboard.setup.teachers.manual'),
        onPress: () => inviteFlow.selectRecipient('teacher'),
      },
    ],
  };

  function openStep(step: SetupAction): void {
    if (step === 'classes') navigation.navigate('ClassForm');
    else if (step === 'rollMode') navigation.navigate('RollMode', { isSetup: true });
    else if (step === 'supervisors') navigation.navigate('RegisterSupervisors');
    else if (step === 'teachers' && hasUninvitedTeachers) navigation.navigate('InviteEveryone');
    else setSheetName(step);
  }

  function renderSheet(): ReactNode {
    if (sheetName === 'sms')
      return <SmsParentsSheet scope={{ school_id: school.id }} onClose={closeSheet} />;
    if (sheetName === 'roll')
      return classId !== null && <LessonPickerSheet classId={classId} onClose={closeSheet} />;
    return (
      sheetName && (
        <ActionSheet
          title={t(`dashboard.setup.${sheetName}.title`)}
          actions={menus[sheetName]}
          onClose={closeSheet}
        />
      )
    );
  }

  return {
    openStep,
    shortcuts: {
      classes: {
        icon: 'cloud-upload-outline',
        label: t('dashboard.setup.importSchool'),
        onPress: () => navigation.navigate('ImportPupils', {}),
      },
      pupils: addPupilsAction,
      // A lesson keeps the default roll mode.
      rollMode: addLessonsAction,
      timetable: addLessonsAction,
      teachers: takeRollAction,
      supervisors: takeRollAction,
      sms: takeRollAction,
    },
    sheets: (
      <>
        <InviteFlowSheets flow={inviteFlow} />
        {renderSheet()}
      </>
    ),
  };
}
