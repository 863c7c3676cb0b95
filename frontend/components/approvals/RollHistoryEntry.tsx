import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconCircle, Text } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { RollSubmission } from '@/services/api/generated';
import { formatInstant } from '@/utils/formatDates';

import { RollChangeList } from './RollChangeList';

const EVENT_ICONS = {
  taken: { name: 'checkmark-done', tone: 'success' },
  corrected: { name: 'create', tone: 'accent' },
  unchanged: { name: 'repeat', tone: 'muted' },
  pending: { name: 'hourglass', tone: 'warning' },
  rejected: { name: 'close', tone: 'danger' },
} as const;

function getEventName({ outcome, revision }: RollSubmission): keyof typeof EVENT_ICONS {
  if (outcome === 'pending_approval') return 'pending';
  if (outcome === 'rejected') return 'rejected';
  if (revision === null) return 'unchanged';
  return revision === 1 ? 'taken' : 'corrected';
}

export function RollHistoryEntry({ submission }: { submission: RollSubmission }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSchool();
  const { changes, decided_at: decidedAt } = submission;
  const eventName = getEventName(submission);
  const authorName = submission.author_name ?? t('common.formerMember');

  return (
    <View className="gap-2 pb-2">
      <View className="flex-row gap-3">
        <IconCircle {...EVENT_ICONS[eventName]} size={36} />
        <View className="flex-1">
          <Text variant="row">{t(`approvals.history.event.${eventName}`)}</Text>
          <Text variant="secondary">{`${authorName} · ${formatInstant(submission.created_at, timezone)}`}</Text>
          {decidedAt ? (
            <Text variant="secondary">
              {t(`approvals.history.${eventName === 'rejected' ? 'rejectedBy' : 'approvedBy'}`, {
                name: submission.decided_by_name ?? t('common.formerMember'),
                time: formatInstant(decidedAt, timezone),
              })}
            </Text>
          ) : null}
          {changes.length === 0 && eventName === 'taken' && (
            <Text className="mt-1">{t('approvals.history.allPresent')}</Text>
          )}
        </View>
      </View>
      {changes.length > 0 && (
        <Card shape="row">
          <RollChangeList changes={changes} />
        </Card>
      )}
    </View>
  );
}
