import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  DateTimePicker,
  EmptyState,
  ListRow,
  QueryBoundary,
  SectionHeader,
  Sheet,
  SkeletonRows,
  Text,
  TextLink,
} from '@/components/ui';
import { useLatestLessons } from '@/hooks/pupils/classes/useLatestLessons';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { getEarliestTeacherRollDate, getLessonKey } from '@/utils/domain/rolls';
import { formatDate, formatRelativeDate, formatTimeRange } from '@/utils/formatting/dates';
import { formatSubject, formatTeacherName } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

interface LessonPickerSheetProps {
  classId: string;
  onClose: () => void;
}

export function LessonPickerSheet({ classId, onClose }: LessonPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday();
  const { can } = usePermissions();
  const canTakeAnyRoll = can('takeAnyRoll');
  const [selectedDate, setSelectedDate] = useState<string>();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { query, lessons } = useLatestLessons(classId, selectedDate);

  function openRoll(slotId: string, date: string): void {
    onClose();
    navigation.navigate('TakeRoll', { slotId, date });
  }

  function hasDaySheet(date: string): boolean {
    return (
      can('takeClassRolls', classId) &&
      (canTakeAnyRoll || date >= getEarliestTeacherRollDate(today)) &&
      lessons.filter((lesson) => lesson.date === date).length > 1
    );
  }

  function openDaySheet(date: string): void {
    onClose();
    navigation.navigate('DaySheet', { classId, date });
  }

  function openTimetable(): void {
    onClose();
    navigation.navigate('ClassTimetable', { classId });
  }

  const emptyState = selectedDate ? (
    <Text color="muted" className="py-6 text-center">
      {t('classes.lessons.noneOnDate', { date: formatDate(selectedDate, 'full') })}
    </Text>
  ) : (
    <EmptyState
      icon="calendar"
      title={t('classes.lessons.emptyTitle')}
      message={t('classes.lessons.emptyMessage')}
      action={{ label: t('classes.lessons.openTimetable'), onPress: openTimetable }}
    />
  );
  const lessonRows = lessons.map(({ slot, date }, index) => (
    <View key={getLessonKey({ slot, date })}>
      {date !== lessons[index - 1]?.date && (
        <SectionHeader
          title={formatRelativeDate(date, today)}
          trailing={
            hasDaySheet(date) && (
              <TextLink label={t('daySheet.title')} onPress={() => openDaySheet(date)} />
            )
          }
        />
      )}
      <ListRow
        title={formatSubject(slot)}
        subtitle={joinDetails(
          formatTimeRange(slot),
          formatTeacherName(slot),
          slot.valid_until !== null && !slot.register_kind && t('classes.lessons.formerTimetable'),
        )}
        onPress={() => openRoll(slot.id, date)}
      />
    </View>
  ));

  return (
    <Sheet
      title={t('rolls.takeRoll')}
      subtitle={joinDetails(lessons[0]?.slot.class_name, t('classes.lessons.subtitle'))}
      onClose={onClose}
    >
      {canTakeAnyRoll && Boolean(query.data?.length) && (
        <Button
          isCompact
          variant="secondary"
          icon="calendar-outline"
          label={t('rolls.otherDate')}
          onPress={() => setIsCalendarOpen(true)}
        />
      )}
      {isCalendarOpen && (
        <DateTimePicker
          label={t('rolls.otherDate')}
          mode="date"
          initialValue={selectedDate ?? lessons[0]?.date ?? today}
          maximumDate={today}
          onSelect={setSelectedDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {() => (lessons.length === 0 ? emptyState : <View>{lessonRows}</View>)}
      </QueryBoundary>
    </Sheet>
  );
}
