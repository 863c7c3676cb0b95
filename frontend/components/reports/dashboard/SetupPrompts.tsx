/** The set-up steps that a school can lack after its first roll has ended the checklist. */

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PromptCard } from '@/components/schools/PromptCard';
import { Button } from '@/components/ui';
import { useSmsParentPreview } from '@/hooks/members/useSmsParents';
import { useFetchedClassSummaries } from '@/hooks/pupils/classes/useClasses';
import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getMemberCountsOptions, listSlotsOptions } from '@/services/api/generated';
import type { SetupStep } from '@/utils/domain/setupSteps';
import { getSchoolYear } from '@/utils/formatting/schoolYears';

import { useSetupActions } from './useSetupActions';

function StepPrompt({ step, classId }: { step: SetupStep; classId?: string }): ReactElement {
  const { t } = useTranslation();
  const { openStep, shortcuts, sheets } = useSetupActions({ first_class_id: classId ?? null });
  return (
    <>
      <PromptCard
        title={t(`dashboard.setup.${step}.title`)}
        message={t(`dashboard.setup.${step}.hint`)}
        actionLabel={t(`dashboard.setup.${step}.action`)}
        onPress={() => openStep(step)}
      >
        {step === 'timetable' &&
          shortcuts.timetable.map((shortcut) => (
            <Button
              key={shortcut.label}
              {...shortcut}
              isCompact
              variant="secondary"
              className="mt-1"
            />
          ))}
      </PromptCard>
      {sheets}
    </>
  );
}

function SchoolYearSteps({ year }: { year: number }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: schoolId, roll_mode = 'lesson' } = useSchool();
  const classes =
    useFetchedClassSummaries(schoolId).data?.filter(({ archived }) => !archived) ?? [];
  const slots = useScreenQuery(listSlotsOptions({ query: { school_id: schoolId, limit: 1 } })).data;
  const pastYearClasses = classes.filter((classGroup) => classGroup.year < year);
  const [pastYearClass] = pastYearClasses;
  const [firstClass] = classes;
  if (!firstClass) return null;

  if (pastYearClass) {
    return (
      <PromptCard
        title={t('classes.newYear.title')}
        message={t('classes.newYear.remaining', { count: pastYearClasses.length })}
        actionLabel={t('classes.newYear.open', { name: pastYearClass.name })}
        onPress={() => navigation.navigate('NewYear', { classId: pastYearClass.id })}
      />
    );
  }
  if (roll_mode === 'lesson') {
    return slots?.items.length === 0 ? (
      <StepPrompt step="timetable" classId={firstClass.id} />
    ) : null;
  }
  const hasSupervisor = classes.some(({ supervisors }) => supervisors.length > 0);
  return hasSupervisor ? null : <StepPrompt step="supervisors" />;
}

/** Shown only until the current or next term has a roll. */
export function SchoolYearPrompt({
  lastRollDate,
}: {
  lastRollDate: string | null;
}): ReactElement | null {
  const school = useSchool();
  const today = useSchoolToday();
  const term = useCalendar(school.id).data?.terms.find(({ end_date }) => end_date >= today);
  if (!term || (lastRollDate && lastRollDate >= term.start_date)) return null;
  return <SchoolYearSteps year={getSchoolYear(term.start_date, school.country)} />;
}

function SmsStep(): ReactElement | null {
  const preview = useSmsParentPreview({ school_id: useSchool().id }).data;
  return preview?.pupil_count ? <StepPrompt step="sms" /> : null;
}

/** Shown while pupils have a parent_phone and the school has no parent. */
export function SmsPrompt(): ReactElement | null {
  const query = { school_id: useSchool().id };
  const counts = useScreenQuery(getMemberCountsOptions({ query })).data;
  return counts?.parent_count === 0 ? <SmsStep /> : null;
}
