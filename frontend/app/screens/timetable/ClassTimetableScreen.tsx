import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { ClassTimetable } from '@/components/timetable/ClassTimetable';
import { WeekGridSkeleton } from '@/components/timetable/WeekGrid';
import { QueryBoundary, StackScreen } from '@/components/ui';
import { useClasses, useClassSummary } from '@/hooks/pupils/classes/useClasses';
import { useSchool } from '@/hooks/useMembership';

export function ClassTimetableScreen({
  route,
  navigation,
}: ScreenProps<'ClassTimetable'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  // The list is available offline; the summary also reaches a class of an official's other school.
  const classes = useClasses(useSchool().id);
  const summary = useClassSummary(classId);
  const classGroup = classes.data?.find(({ id }) => id === classId) ?? summary.data;

  if (classGroup) {
    return (
      <ClassTimetable
        classGroup={classGroup}
        onSwitchClass={(id) => navigation.setParams({ classId: id })}
      />
    );
  }
  return (
    <StackScreen title={t('timetable.title')}>
      <QueryBoundary query={summary} skeleton={<WeekGridSkeleton />} />
    </StackScreen>
  );
}
