import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, SectionHeader, Text } from '@/components/ui';
import type { Lesson } from '@/utils/domain/rolls';
import type { TeacherHome } from '@/utils/domain/teacherHome';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

import { FeaturedLessonCard } from './FeaturedLessonCard';
import { LessonRow } from './LessonRow';

interface TeacherDayProps {
  home: TeacherHome;
  date: string;
  today: string;
  onSelectDate: (date: string) => void;
}

function NoLessonsState({ home, date, today, onSelectDate }: TeacherDayProps): ReactElement {
  const { t } = useTranslation();
  const { closure, lastSchoolDate } = home;
  const title = t(date === today ? 'rolls.home.noLessonsToday' : 'rolls.home.noLessonsOnDate');
  const message = closure
    ? t('rolls.home.closureMessage', { name: closure.name })
    : t('rolls.home.noLessonsMessage');
  const action =
    lastSchoolDate && date <= today
      ? { label: t('rolls.home.lastSchoolDay'), onPress: () => onSelectDate(lastSchoolDate) }
      : undefined;
  return (
    <EmptyState icon={closure ? 'sunny' : 'cafe'} title={title} message={message} action={action} />
  );
}

/** The lessons of the selected date. */
export function TeacherDay(props: TeacherDayProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { home, date, today } = props;
  const { lessons, featuredLesson } = home;
  if (lessons.length === 0) return <NoLessonsState {...props} />;

  const otherLessons = lessons.filter((lesson) => lesson !== featuredLesson);
  const takenCount = lessons.filter(({ statuses }) => statuses).length;
  const lessonCount = lessons.filter(({ cancellationReason }) => !cancellationReason).length;
  const title = date === today ? t('rolls.home.todaysLessons') : formatDate(date, 'long');
  const openRoll = ({ slot }: Lesson): void =>
    navigation.navigate('TakeRoll', { slotId: slot.id, date });

  return (
    <>
      {featuredLesson && (
        <FeaturedLessonCard lesson={featuredLesson} onPress={() => openRoll(featuredLesson)} />
      )}
      {otherLessons.length > 0 && (
        <SectionHeader
          title={capitalizeText(title)}
          trailing={
            date <= today &&
            lessonCount > 0 && (
              <Text variant="secondary">
                {t('rolls.home.takenCount', { count: takenCount, lessonCount })}
              </Text>
            )
          }
        />
      )}
      {otherLessons.map((lesson) => (
        <LessonRow
          key={lesson.slot.id}
          lesson={lesson}
          onPress={date <= today ? () => openRoll(lesson) : undefined}
        />
      ))}
    </>
  );
}
