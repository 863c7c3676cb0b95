import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmissionBadge } from '@/components/rolls/sync/SubmissionBadge';
import { Badge, Button, Card, Text } from '@/components/ui';
import { useHasDraft } from '@/hooks/rolls/useHasDraft';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { listEnrollmentsOn } from '@/utils/domain/rollPupils';
import type { HomeLesson } from '@/utils/domain/teacherHome';
import { formatTimeRange } from '@/utils/formatting/dates';
import { formatLessonTitle, formatRoom } from '@/utils/formatting/rolls';
import { joinDetails } from '@/utils/formatting/text';

interface FeaturedLessonCardProps {
  lesson: HomeLesson;
  onPress: () => void;
}

export function FeaturedLessonCard({ lesson, onPress }: FeaturedLessonCardProps): ReactElement {
  const { t } = useTranslation();
  const { slot, date, timing, isSubstitution } = lesson;
  const hasDraft = useHasDraft(lesson);
  const roster = useOfflineStore(({ rosters }) => rosters[slot.class_id]?.data);

  return (
    <Card outline="primary" className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          icon="time"
          tone="accent"
          label={joinDetails(t(`rolls.home.timing.${timing}`), formatTimeRange(slot))}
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
            roster && t('common.pupilCount', { count: listEnrollmentsOn(roster, date).length }),
          )}
        </Text>
      </View>
      <Button label={t(hasDraft ? 'rolls.continueRoll' : 'rolls.takeRoll')} onPress={onPress} />
    </Card>
  );
}
