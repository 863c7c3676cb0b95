import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InviteFlowSheets } from '@/components/members/InviteFlowSheets';
import { LessonPickerSheet } from '@/components/pupils/classes/LessonPickerSheet';
import { Button, Card, IconCircle, ListRow, Text } from '@/components/ui';
import { useInviteFlow } from '@/hooks/members/useInviteFlow';
import type { SetupProgress } from '@/services/api/generated';

const STEPS = ['classes', 'pupils', 'teachers', 'timetable'] as const;
type Step = (typeof STEPS)[number];

// Creating the school is step 1.
const FIRST_STEP_NUMBER = 2;

function DoneMarker(): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('dashboard.setup.done')}>
      <IconCircle name="checkmark" tone="success" size={36} />
    </View>
  );
}

function StepNumber({ value, isNext }: { value: number; isNext: boolean }): ReactElement {
  return (
    <View
      className={clsx(
        'size-9 items-center justify-center rounded-full',
        isNext ? 'bg-primary' : 'bg-control',
      )}
    >
      <Text weight="semibold" color={isNext ? 'on-primary' : 'muted'} allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}

interface SetupChecklistProps {
  progress: SetupProgress;
  hasPendingRolls: boolean;
}

export function SetupChecklist({ progress, hasPendingRolls }: SetupChecklistProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const inviteFlow = useInviteFlow();
  const [isPickingLesson, setIsPickingLesson] = useState(false);
  const classId = progress.first_class_id;
  const isDone: Record<Step, boolean> = {
    classes: classId !== null,
    pupils: progress.has_pupils,
    teachers: progress.has_teachers,
    timetable: progress.has_slots,
  };
  const nextStep = STEPS.find((step) => !isDone[step]);
  const isRollOverdue = hasPendingRolls || progress.missing_roll_count > 0;

  function openStep(step: Step | 'roll'): void {
    if (step === 'teachers') inviteFlow.selectRecipient('teacher');
    else if (step === 'classes' || classId === null) navigation.navigate('ClassForm');
    else if (step === 'timetable') navigation.navigate('ClassTimetable', { classId });
    else if (step === 'roll') setIsPickingLesson(true);
    else navigation.navigate('ClassDetail', { classId });
  }

  return (
    <>
      <Card outline="primary" className="items-center gap-1">
        <IconCircle name="people" size={76} />
        <Text variant="heading" role="heading" className="mt-2 text-center">
          {t(isRollOverdue ? 'dashboard.setup.overdueTitle' : 'dashboard.setup.title')}
        </Text>
        <Text color="muted" className="text-center">
          {t('dashboard.setup.message')}
        </Text>
        <Button
          icon={nextStep ? 'add' : 'checkmark-done'}
          label={t(
            nextStep ? `dashboard.setup.${nextStep}.action` : 'dashboard.setup.takeFirstRoll',
          )}
          className="mt-3 self-stretch"
          onPress={() => openStep(nextStep ?? 'roll')}
        />
      </Card>
      <View className="px-1.5">
        <ListRow title={t('dashboard.setup.createSchool')} leading={<DoneMarker />} />
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            title={t(`dashboard.setup.${step}.title`)}
            subtitle={t(`dashboard.setup.${step}.hint`)}
            leading={
              isDone[step] ? (
                <DoneMarker />
              ) : (
                <StepNumber value={FIRST_STEP_NUMBER + index} isNext={step === nextStep} />
              )
            }
            onPress={() => openStep(step)}
          />
        ))}
      </View>
      <InviteFlowSheets flow={inviteFlow} />
      {isPickingLesson && classId !== null && (
        <LessonPickerSheet classId={classId} onClose={() => setIsPickingLesson(false)} />
      )}
    </>
  );
}
