import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckRow, DateTimePicker, Sheet, SheetButton, Text } from '@/components/ui';
import type { RollLesson } from '@/hooks/rolls/useRollLesson';
import { useRollVersions } from '@/hooks/timetable/useRollVersions';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { addDays } from '@/utils/domain/dates';
import { getEarliestTeacherRollDate, type Lesson } from '@/utils/domain/rolls';
import { findVersionOn, listVersionLessons } from '@/utils/domain/slotVersions';
import { formatDate, formatTimeRange } from '@/utils/formatting/dates';
import { formatSubject } from '@/utils/formatting/rolls';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

const ADMIN_LISTED_DAY_COUNT = 27;

interface RollDateButtonProps {
  rollLesson: RollLesson;
  /** The lesson can be of an earlier or later version of the slot. */
  onSelect: (lesson: Lesson) => void;
}

/** Lists the slot's recent lessons, since a calendar would refuse six days in seven. */
function RollDatePicker({
  rollLesson: { lesson, closures },
  onSelect,
  onClose,
}: RollDateButtonProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const canTakeAnyRoll = usePermissions().can('takeAnyRoll');
  const versions = useRollVersions(lesson.slot);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  if (isCalendarOpen) {
    return (
      <DateTimePicker
        label={t('rolls.otherDate')}
        mode="date"
        initialValue={lesson.date}
        maximumDate={today}
        onSelect={(date) => onSelect({ slot: findVersionOn(versions, date) ?? lesson.slot, date })}
        onClose={onClose}
      />
    );
  }

  const startDate = canTakeAnyRoll
    ? addDays(versions.at(-1)?.valid_until ?? today, -ADMIN_LISTED_DAY_COUNT)
    : getEarliestTeacherRollDate(today);
  const lessons = listVersionLessons(versions, startDate, today, closures).reverse();
  return (
    <Sheet
      title={t('rolls.lessonDate')}
      footer={
        canTakeAnyRoll && (
          <Button
            variant="secondary"
            label={t('rolls.otherDate')}
            onPress={() => setIsCalendarOpen(true)}
          />
        )
      }
      onClose={onClose}
    >
      <View role="radiogroup">
        {lessons.map(({ slot, date }) => (
          <CheckRow
            key={date}
            role="radio"
            title={capitalizeText(formatDate(date, 'long'))}
            subtitle={joinDetails(
              date === today && t('common.today'),
              slot.id !== lesson.slot.id &&
                !slot.register_kind &&
                joinDetails(formatSubject(slot), formatTimeRange(slot), slot.teacher_name),
            )}
            value={date === lesson.date}
            onChange={() => {
              onClose();
              onSelect({ slot, date });
            }}
          />
        ))}
      </View>
      {!canTakeAnyRoll && <Text variant="secondary">{t('rolls.teacherDateLimit')}</Text>}
    </Sheet>
  );
}

export function RollDateButton(props: RollDateButtonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SheetButton
      icon="calendar-outline"
      label={t('rolls.changeDate')}
      renderSheet={(onClose) => <RollDatePicker {...props} onClose={onClose} />}
    />
  );
}
