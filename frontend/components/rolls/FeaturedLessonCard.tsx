import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, Text } from '@/components/ui';
import { useHasDraft } from '@/hooks/rolls/useHasDraft';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { addDays } from '@/utils/domain/dates';
import { listLessonEnrollments } from '@/utils/domain/groups';
import { listEarlierRolls } from '@/utils/domain/rolls';
import type { HomeLesson } from '@/utils/domain/teacherHome';
import { formatTimeRange } from '@/utils/formatting/dates';
import { formatLessonTitle, formatRoom } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

import { SubmissionBadge } from './sync/SubmissionStates';

interface FeaturedLessonCardProps {
  lesson: HomeLesson;
  onPress: () => void;
}

export function FeaturedLessonCard({ lesson, onPress }: FeaturedLessonCardProps): ReactElement {
  const { t } = useTranslation();
  const { slot, date, timing, isSubstitution } = lesson;
  const hasDraft = useHasDraft(lesson);
  const roster = useOfflineStore(({ rosters }) => rosters[slot.class_id]?.data);
  const yesterdaysRoll = useOfflineStore(({ savedRolls }) => {
    if (!slot.register_kind) return undefined;
    const [roll] = listEarlierRolls(savedRolls[slot.school_id]?.data.items ?? [], lesson);
    return roll?.date === addDays(date, -1) ? roll : undefined;
  });
  const pupilCount = roster ? listLessonEnrollments(roster, lesson).length : 0;
  const absentCount = yesterdaysRoll?.absent_pupil_ids.length ?? 0;
  const time = slot.register_kind ? slot.start : formatTimeRange(slot);

  return (
    <Card outline="primary" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          icon="time"
          tone="accent"
          label={joinDetails(t(`rolls.home.timing.${timing}`), time)}
        />
        {lesson.submissionState ? (
          <SubmissionBadge state={lesson.submissionState} />
        ) : (
          <Text variant="secondary">{t(hasDraft ? 'sync.state.draft' : 'rolls.home.pending')}</Text>
        )}
      </View>
      <View>
        <Text variant="metric" role="heading">
          {formatLessonTitle(slot)}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            isSubstitution && t('rolls.home.substitution'),
            slot.room && formatRoom(slot.room),
            pupilCount > 0 && t('common.pupilCount', { count: pupilCount }),
            absentCount > 0 && t('registers.absentYesterday', { count: absentCount }),
          )}
        </Text>
      </View>
      <Button label={t(hasDraft ? 'rolls.continueRoll' : 'rolls.takeRoll')} onPress={onPress} />
    </Card>
  );
}
