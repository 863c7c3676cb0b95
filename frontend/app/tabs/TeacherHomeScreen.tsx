import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpPreview } from '@/components/cases/FollowUpPreview';
import { NotificationOptInCard } from '@/components/notifications/NotificationOptInCard';
import { SupervisedClassesSection } from '@/components/pupils/supervisors/SupervisedClassesSection';
import { LessonDayPicker, LessonDayPickerSkeleton } from '@/components/rolls/LessonDayPicker';
import { MissingRollReminder } from '@/components/rolls/MissingRollReminder';
import { PendingSyncChip } from '@/components/rolls/sync/PendingSyncChip';
import { TeacherDay } from '@/components/rolls/TeacherDay';
import { UnlistedDraftReminder } from '@/components/rolls/UnlistedDraftReminder';
import { CalendarNotice } from '@/components/schools/calendar/CalendarNotice';
import {
  Button,
  EmptyState,
  QueryBoundary,
  ScreenScrollView,
  SkeletonBlock,
  SkeletonRows,
  TabScreen,
  Text,
  Touchable,
} from '@/components/ui';
import { useLastSyncLabel } from '@/hooks/rolls/sync/useLastSyncLabel';
import { useTeacherHome } from '@/hooks/rolls/useTeacherHome';
import { useMembership } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolNow } from '@/hooks/useSchoolClock';
import { getGreetingName } from '@/utils/formatting/names';

const SKELETON = (
  <>
    <LessonDayPickerSkeleton />
    <SkeletonBlock className="h-48 rounded-card" />
    <SkeletonBlock className="my-2.5 h-4 w-2/5 rounded-full" />
    <SkeletonRows isOutlined rowCount={2} />
  </>
);

function getTimeOfDay(time: string): 'morning' | 'afternoon' | 'evening' {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function TeacherHomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, display_name, school } = useMembership();
  const lastSyncLabel = useLastSyncLabel();
  const isSupervisor = usePermissions().can('superviseClass');
  const now = useSchoolNow();
  const today = now.date;
  // A selection lasts until midnight, so that Home opens on the new day.
  const [selection, setSelection] = useState({ date: today, today });
  const date = selection.today === today ? selection.date : today;
  const selectDate = (newDate: string): void => setSelection({ date: newDate, today });
  const query = useTeacherHome(date, now);

  return (
    <TabScreen
      title={display_name ? getGreetingName(display_name) : school.name}
      subtitle={t(`rolls.home.${getTimeOfDay(now.time)}`)}
      action={<PendingSyncChip />}
    >
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(home) => (
          <ScreenScrollView>
            {home.hasTimetable && (
              <>
                <LessonDayPicker
                  days={home.week}
                  today={today}
                  selectedDate={date}
                  onSelect={selectDate}
                />
                {home.isOutsideTerms && <CalendarNotice schoolId={school.id} />}
                <TeacherDay home={home} date={date} today={today} onSelectDate={selectDate} />
              </>
            )}
            {!home.hasTimetable && !isSupervisor && (
              <EmptyState
                icon="calendar"
                title={t('timetable.emptyTitle')}
                message={t('timetable.emptyMessage.teacher')}
              />
            )}
            <UnlistedDraftReminder today={today} />
            {date === today ? (
              <MissingRollReminder lessons={home.missingLessons} onSelectDate={selectDate} />
            ) : (
              <Button
                variant="text"
                label={t('rolls.home.backToToday')}
                onPress={() => selectDate(today)}
              />
            )}
            {isSupervisor && <FollowUpPreview schoolId={school.id} assigneeId={id} />}
            {isSupervisor && <SupervisedClassesSection date={date} now={now} />}
            <NotificationOptInCard />
            <Touchable
              className="min-h-12 items-center justify-center"
              onPress={() => navigation.navigate('SyncQueue')}
            >
              <Text variant="caption">{lastSyncLabel}</Text>
            </Touchable>
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
