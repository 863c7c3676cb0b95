import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, IconCircle, ListRow, Text } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { SetupProgress } from '@/services/api/generated';
import { listSetupSteps } from '@/utils/domain/setupSteps';

import { useSetupActions } from './useSetupActions';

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
  const school = useSchool();
  const { openStep, shortcuts, sheets } = useSetupActions(progress);
  const steps = listSetupSteps(progress, school);
  const nextStep = steps.find(({ isDone }) => !isDone)?.step;
  const isRollOverdue = hasPendingRolls || progress.missing_roll_count > 0;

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
          icon={nextStep === 'classes' ? 'add' : undefined}
          label={t(
            nextStep ? `dashboard.setup.${nextStep}.action` : 'dashboard.setup.takeFirstRoll',
          )}
          className="mt-3 self-stretch"
          onPress={() => openStep(nextStep ?? 'roll')}
        />
        {nextStep &&
          shortcuts[nextStep].map((shortcut) => (
            <Button
              key={shortcut.label}
              {...shortcut}
              variant="secondary"
              className="mt-1 self-stretch"
            />
          ))}
      </Card>
      <View className="px-1.5">
        <ListRow title={t('dashboard.setup.createSchool')} leading={<DoneMarker />} />
        {steps.map(({ step, isDone }, index) => (
          <ListRow
            key={step}
            title={t(`dashboard.setup.${step}.title`)}
            subtitle={t(`dashboard.setup.${step}.hint`)}
            leading={
              isDone ? (
                <DoneMarker />
              ) : (
                <StepNumber value={FIRST_STEP_NUMBER + index} isNext={step === nextStep} />
              )
            }
            onPress={() => openStep(step)}
          />
        ))}
      </View>
      {sheets}
    </>
  );
}
