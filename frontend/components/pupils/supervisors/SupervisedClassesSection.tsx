import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentTodayRow } from '@/components/reports/dashboard/AbsentTodayRow';
import { Badge, IconCircle, ListRow, SectionHeader } from '@/components/ui';
import { useExcuses } from '@/hooks/excuses/useExcuses';
import { useSupervisedClasses } from '@/hooks/pupils/supervisors/useSupervisedClasses';
import { useMembership } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import type { LocalDateTime } from '@/utils/domain/dates';
import type { HomeLesson } from '@/utils/domain/teacherHome';

interface SupervisedClassesSectionProps {
  date: string;
  now: LocalDateTime;
}

function describeRolls(lessons: HomeLesson[]): string {
  const lessonCount = lessons.filter(({ cancellationReason }) => !cancellationReason).length;
  const takenCount = lessons.filter(({ statuses }) => statuses).length;
  return lessonCount === 0
    ? i18n.t('supervisors.home.noLessons')
    : i18n.t('supervisors.home.takenCount', { takenCount, lessonCount });
}

/** The part of Home that only a supervisor has. */
export function SupervisedClassesSection({
  date,
  now,
}: SupervisedClassesSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school_id, supervised_class_ids = [] } = useMembership();
  // Registers are already among the supervisor's own rolls.
  const classes = (useSupervisedClasses(date, now).data ?? []).filter(({ lessons }) =>
    lessons.every(({ slot }) => !slot.register_kind),
  );
  const pendingExcuses = useExcuses({ school_id, state: 'pending' }).items;

  return (
    <>
      <SectionHeader title={t('supervisors.home.title', { count: supervised_class_ids.length })} />
      <AbsentTodayRow schoolId={school_id} />
      {pendingExcuses.length > 0 && (
        <ListRow
          isOutlined
          title={t('excuses.reviewTitle')}
          subtitle={t('supervisors.home.notesToReview')}
          leading={<IconCircle name="mail-unread" tone="warning" />}
          onPress={() => navigation.navigate('ExcuseReview')}
        />
      )}
      {classes.map(({ id, name, lessons, missingCount }) => (
        <ListRow
          key={id}
          isOutlined
          title={name}
          subtitle={describeRolls(lessons)}
          leading={<IconCircle name="checkmark-done" />}
          badge={
            missingCount > 0 && (
              <Badge
                tone="warning"
                label={t('supervisors.home.missingCount', { count: missingCount })}
              />
            )
          }
          onPress={() => navigation.navigate('ClassRolls', { classId: id, date })}
        />
      ))}
    </>
  );
}
