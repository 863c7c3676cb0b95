import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TimetableTab } from '@/components/timetable/TimetableTab';
import { WeekGridSkeleton } from '@/components/timetable/WeekGrid';
import { EmptyState, QueryBoundary, ScreenScrollView, TabScreen } from '@/components/ui';
import { useClasses } from '@/hooks/pupils/classes/useClasses';
import { useChildren } from '@/hooks/reports/parents/useChildren';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';

function TeacherTimetable(): ReactElement {
  const { t } = useTranslation();
  const member = useMembership();
  const { data: classes = [] } = useClasses(member.school_id);
  const ownLessons = {
    id: member.id,
    label: t('timetable.ownLessons'),
    filter: { teacher_member_id: member.id },
  };
  const ownClasses = classes
    .filter(({ is_own_class }) => is_own_class)
    .map(({ id, name }) => ({ id, label: name, filter: { class_id: id } }));
  return <TimetableTab choices={[ownLessons, ...ownClasses]} />;
}

function ParentTimetable(): ReactElement {
  const { t } = useTranslation();
  const children = useChildren();
  const [firstChoice, ...otherChoices] = (children.data ?? [])
    .filter(({ withdrawn }) => !withdrawn)
    .map(({ id, first_name, class_id }) => ({
      id,
      label: first_name,
      filter: { class_id, pupil_id: id },
    }));

  if (firstChoice) return <TimetableTab choices={[firstChoice, ...otherChoices]} />;
  return (
    <TabScreen title={t('timetable.title')}>
      <QueryBoundary query={children} skeleton={<WeekGridSkeleton />}>
        {() => (
          <ScreenScrollView>
            <EmptyState
              icon="calendar"
              title={t('timetable.noChildrenTitle')}
              message={t('timetable.noChildrenMessage')}
            />
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}

export function TimetableScreen(): ReactElement {
  return usePermissions().can('viewChildren') ? <ParentTimetable /> : <TeacherTimetable />;
}
