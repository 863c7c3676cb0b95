import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, CheckRow, DateTimePicker, IconButton, Sheet, Text } from '@/components/ui';
import type { RollLesson } from '@/hooks/rolls/useRollLesson';
import { usePermissions } from '@/hooks/usePermissions';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { addDays } from '@/utils/domain/dates';
import { listLessonDates } from '@/utils/domain/lessons';
import { getEarliestTeacherRollDate } from '@/utils/domain/rolls';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

const ADMIN_LISTED_DAY_COUNT = 27;

interface RollDateButtonProps {
  rollLesson: RollLesson;
  onSelect: (date: string) => void;
}

/** Lists the slot's recent lessons, since a calendar would refuse six days in seven. */
export function RollDateButton({ rollLesson, onSelect }: RollDateButtonProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const canTakeAnyRoll = usePermissions().can('takeAnyRoll');
  const [openPicker, setOpenPicker] = useState<'list' | 'calendar'>();
  const closePicker = (): void => setOpenPicker(undefined);

  const { lesson, closures } = rollLesson;
  const startDate = canTakeAnyRoll
    ? addDays(today, -ADMIN_LISTED_DAY_COUNT)
    : getEarliestTeacherRollDate(today);
  const dates = listLessonDates(lesson.slot, startDate, today, closures).reverse();

  return (
    <>
      <IconButton
        icon="calendar-outline"
        label={t('rolls.changeDate')}
        onPress={() => setOpenPicker('list')}
      />
      {openPicker === 'list' && (
        <Sheet title={t('rolls.lessonDate')} onClose={closePicker}>
          <View role="radiogroup">
            {dates.map((date) => (
              <CheckRow
                key={date}
                role="radio"
                title={capitalizeText(formatDate(date, 'long'))}
                subtitle={date === today ? t('common.today') : undefined}
                value={date === lesson.date}
                onChange={() => {
                  closePicker();
                  onSelect(date);
                }}
              />
            ))}
          </View>
          {canTakeAnyRoll ? (
            <Button
              variant="secondary"
              label={t('rolls.otherDate')}
              onPress={() => setOpenPicker('calendar')}
            />
          ) : (
            <Text variant="secondary">{t('rolls.teacherDateLimit')}</Text>
          )}
        </Sheet>
      )}
      {openPicker === 'calendar' && (
        <DateTimePicker
          label={t('rolls.otherDate')}
          mode="date"
          initialValue={lesson.date}
          maximumDate={today}
          onSelect={onSelect}
          onClose={closePicker}
        />
      )}
    </>
  );
}
