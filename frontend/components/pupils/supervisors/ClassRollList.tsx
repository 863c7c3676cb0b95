import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonDayPicker } from '@/components/rolls/LessonDayPicker';
import { LessonRow } from '@/components/rolls/LessonRow';
import { MissingRollReminder } from '@/components/rolls/MissingRollReminder';
import { Button, Notice, ScreenScrollView } from '@/components/ui';
import type { SupervisedClass } from '@/utils/domain/supervisedClasses';

interface ClassRollListProps {
  supervisedClass: SupervisedClass;
  date: string;
  today: string;
  onSelectDate: (date: string) => void;
}

export function ClassRollList({
  supervisedClass,
  date,
  today,
  onSelectDate,
}: ClassRollListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { week, lessons, missingLessons } = supervisedClass;
  const openRoll = (slotId: string): void => navigation.navigate('TakeRoll', { slotId, date });

  return (
    <ScreenScrollView>
      <LessonDayPicker days={week} today={today} selectedDate={date} onSelect={onSelectDate} />
      {lessons.map((lesson) => (
        <LessonRow
          key={lesson.slot.id}
          lesson={lesson}
          showsTeacher
          onPress={date <= today ? () => openRoll(lesson.slot.id) : undefined}
        />
      ))}
      {lessons.length > 1 && date <= today && (
        <Button
          variant="secondary"
          icon="documents-outline"
          label={t('daySheet.open')}
          onPress={() => navigation.navigate('DaySheet', { classId: supervisedClass.id, date })}
        />
      )}
      {lessons.length === 0 && (
        <Notice icon="calendar-outline" tone="muted" message={t('rolls.home.noLessonsOnDate')} />
      )}
      <MissingRollReminder
        lessons={missingLessons.filter((lesson) => lesson.date !== date)}
        onSelectDate={onSelectDate}
      />
      {date !== today && (
        <Button
          variant="text"
          label={t('rolls.home.backToToday')}
          onPress={() => onSelectDate(today)}
        />
      )}
    </ScreenScrollView>
  );
}
