import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExcuseDecisionButtons } from '@/components/excuses/ExcuseDecisionButtons';
import { Badge, Button, Card, Icon, ListRow, Text } from '@/components/ui';
import { type AbsenceDay, describeAbsenceDay, getLessonStatus } from '@/utils/domain/absenceDays';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

import { AbsenceDayAction, type AbsenceDayActionProps } from './AbsenceDayAction';
import { DayExcuseNote } from './DayExcuseNote';
import { DAY_STATUS_ICONS } from './dayStatus';

const MAX_LESSON_ROW_COUNT = 3;

const BADGE_TONES = {
  late: 'warning',
  excused: 'info',
  partlyExcused: 'warning',
  unexcused: 'danger',
} as const;

function selectBadge({ absentCount, unexcusedCount }: AbsenceDay): keyof typeof BADGE_TONES {
  if (absentCount === 0) return 'late';
  if (unexcusedCount === 0) return 'excused';
  return unexcusedCount < absentCount ? 'partlyExcused' : 'unexcused';
}

function LessonSummary({ lessons }: Pick<AbsenceDay, 'lessons'>): ReactElement {
  const { t } = useTranslation();
  if (lessons.length > MAX_LESSON_ROW_COUNT) {
    const subjects = new Set(lessons.map(({ subject }) => subject));
    return <Text variant="secondary">{[...subjects].join(', ')}</Text>;
  }
  return (
    <View className="gap-1">
      {lessons.map((lesson) => {
        const status = getLessonStatus(lesson);
        return (
          <View key={lesson.slot_id} className="flex-row flex-wrap gap-x-2">
            <Text variant="secondary" className="min-w-10">
              {lesson.start}
            </Text>
            <Text variant="secondary" color="foreground" className="max-w-full grow">
              {lesson.subject}
            </Text>
            <Text variant="secondary" weight="medium" color={DAY_STATUS_ICONS[status].tone}>
              {t(`history.dayStatus.${status}`)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface AbsenceDayCardProps extends AbsenceDayActionProps {
  today: string;
  onOpen: () => void;
}

/** With several accepted excuses, the admin chooses in the day's sheet which one to undo. */
function UndoButton({ day, onOpen }: Pick<AbsenceDayCardProps, 'day' | 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  const [excuse, ...otherExcuses] = day.excuses.filter(({ state }) => state === 'accepted');
  return excuse && otherExcuses.length === 0 ? (
    <ExcuseDecisionButtons excuse={excuse} />
  ) : (
    <Button isCompact variant="text" label={t('excuses.undo')} onPress={onOpen} />
  );
}

export function AbsenceDayCard({
  today,
  onOpen,
  ...actionProps
}: AbsenceDayCardProps): ReactElement {
  const { t } = useTranslation();
  const { day, canExcuse, canExplain } = actionProps;
  const badge = selectBadge(day);
  const isThisYear = dayjs(day.date).isSame(today, 'year');
  return (
    <Card shape="row" className="gap-2.5">
      <View className="-my-3">
        <ListRow
          title={capitalizeText(formatDate(day.date, isThisYear ? 'short' : 'full'))}
          subtitle={describeAbsenceDay(day, today)}
          badge={<Badge label={t(`history.dayBadge.${badge}`)} tone={BADGE_TONES[badge]} />}
          trailing={<Icon name="chevron-forward" color="muted" size={16} />}
          onPress={onOpen}
        />
      </View>
      <LessonSummary lessons={day.lessons} />
      {day.excuses
        .filter(({ note, state }) => note !== null || state === 'pending')
        .map((excuse) => (
          <DayExcuseNote key={excuse.id} excuse={excuse} isOwnNote={canExplain} />
        ))}
      <AbsenceDayAction {...actionProps} />
      {canExcuse && badge === 'excused' && <UndoButton day={day} onOpen={onOpen} />}
    </Card>
  );
}
