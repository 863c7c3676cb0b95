import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useRollVersions } from '@/hooks/timetable/useRollVersions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { TimetableSlot } from '@/services/api/generated';
import { listLatestLessons } from '@/utils/domain/slotVersions';
import { formatDate } from '@/utils/formatting/dates';

interface PreviousRollButtonProps {
  slot: TimetableSlot;
  onOpen: () => void;
}

/** For a successor that has had no lesson yet: opens the last lesson of the slot that it replaced. */
export function PreviousRollButton({ slot, onOpen }: PreviousRollButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday(slot.school_id);
  const closures = useCalendar(slot.school_id).data?.closures ?? [];
  const lesson = listLatestLessons(useRollVersions(slot), today, closures).at(-1);
  if (!lesson) return null;

  return (
    <Button
      label={t(`timetable.lesson.${lesson.date === today ? 'openTodaysRoll' : 'openRollOn'}`, {
        date: formatDate(lesson.date, 'dayMonth'),
      })}
      onPress={() => {
        onOpen();
        navigation.navigate('TakeRoll', { slotId: lesson.slot.id, date: lesson.date });
      }}
    />
  );
}
