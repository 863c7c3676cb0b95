import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import type { QueueEntry } from '@/hooks/rolls/sync/useQueueEntries';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { formatLessonTime, formatLessonTitle, formatStatusCounts } from '@/utils/formatting/rolls';

import { explainSubmission, SubmissionBadge } from './SubmissionStates';

interface QueueEntryCardProps {
  entry: QueueEntry;
  onPress: () => void;
}

export function QueueEntryCard({ entry, onPress }: QueueEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const isDraft = entry.state === 'draft';
  return (
    <Card
      shape="row"
      outline={entry.state === 'refused' ? 'danger' : 'default'}
      className="gap-2"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="row">{formatLessonTitle(entry.slot)}</Text>
          <Text variant="secondary">{formatLessonTime(entry, today)}</Text>
        </View>
        <Icon name="ellipsis-horizontal" color="muted" />
      </View>
      <View className="flex-row flex-wrap items-center gap-2">
        <SubmissionBadge state={entry.state} />
        {!isDraft && (
          <Text variant="secondary">
            {entry.cancellationReason
              ? t('rolls.notHeld.title')
              : formatStatusCounts(entry.statuses)}
          </Text>
        )}
      </View>
      <Text variant="secondary" color="foreground">
        {isDraft ? t('sync.explanation.draft') : explainSubmission(entry)}
      </Text>
    </Card>
  );
}
