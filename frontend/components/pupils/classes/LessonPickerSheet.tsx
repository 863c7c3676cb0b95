import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, ListRow, QueryBoundary, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useLatestLessons } from '@/hooks/pupils/classes/useLatestLessons';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { getLessonKey } from '@/utils/domain/rolls';
import { formatRelativeDate, formatTimeRange } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

interface LessonPickerSheetProps {
  classId: string;
  onClose: () => void;
}

export function LessonPickerSheet({ classId, onClose }: LessonPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useSchoolToday();
  const { query, lessons } = useLatestLessons(classId);

  function openRoll(slotId: string, date: string): void {
    onClose();
    navigation.navigate('TakeRoll', { slotId, date });
  }

  function openTimetable(): void {
    onClose();
    navigation.navigate('ClassTimetable', { classId });
  }

  const emptyState = (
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
        <Text role="heading" weight="semibold" color="accent" className="pt-2">
          {formatRelativeDate(date, today)}
        </Text>
      )}
      <ListRow
        title={slot.subject}
        subtitle={joinDetails(formatTimeRange(slot), slot.teacher_name ?? t('common.formerMember'))}
        onPress={() => openRoll(slot.id, date)}
      />
    </View>
  ));

  return (
    <Sheet title={t('rolls.takeRoll')} subtitle={t('classes.lessons.subtitle')} onClose={onClose}>
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {() => (lessons.length === 0 ? emptyState : <View>{lessonRows}</View>)}
      </QueryBoundary>
    </Sheet>
  );
}
