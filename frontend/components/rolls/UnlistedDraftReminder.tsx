import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { useTeacherSchedule } from '@/hooks/rolls/useTeacherSchedule';
import { useMembership } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { acceptsRollOn } from '@/utils/domain/lessons';
import {
  getEarliestTeacherRollDate,
  getLessonKey,
  isOfLesson,
  type Lesson,
} from '@/utils/domain/rolls';
import type { TeacherSchedule } from '@/utils/domain/teacherSchedule';
import { formatLessonTime } from '@/utils/formatting/rolls';

function isInSchedule(schedule: TeacherSchedule, lesson: Lesson): boolean {
  const slots = [...schedule.slots, ...(schedule.supervised_slots ?? [])];
  return (
    slots.some((slot) => slot.id === lesson.slot.id && acceptsRollOn(slot, lesson.date, [])) ||
    schedule.substitutions.some((substitution) => isOfLesson(substitution, lesson))
  );
}

/** The drafts of the lessons that Home no longer lists: too old, or reassigned. */
export function UnlistedDraftReminder({ today }: { today: string }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { school_id } = useMembership();
  const schedule = useTeacherSchedule().data;
  const earliestDate = getEarliestTeacherRollDate(today);
  const drafts = useOfflineStore((store) =>
    Object.values(store.drafts)
      .filter(({ slot }) => slot.school_id === school_id)
      .filter((draft) => draft.date < earliestDate || (schedule && !isInSchedule(schedule, draft))),
  );
  return drafts.map((draft) => (
    <ListRow
      key={getLessonKey(draft)}
      isOutlined
      title={t('rolls.home.expiredDraft', { className: draft.slot.class_name })}
      subtitle={formatLessonTime(draft, today)}
      leading={<IconCircle name="create" tone="warning" />}
      onPress={() => navigation.navigate('TakeRoll', { slotId: draft.slot.id, date: draft.date })}
    />
  ));
}
