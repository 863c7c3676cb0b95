import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineItem } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { RollSubmission } from '@/services/api/generated';
import { formatInstant } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

import { RollChangeList } from './RollChangeList';

const EVENT_STYLES = {
  taken: { icon: 'checkmark-done', tone: 'success' },
  corrected: { icon: 'create', tone: 'accent' },
  unchanged: { icon: 'repeat', tone: 'muted' },
  pending: { icon: 'hourglass', tone: 'warning' },
  rejected: { icon: 'close', tone: 'danger' },
  superseded: { icon: 'swap-horizontal', tone: 'muted' },
  record_deletion: { icon: 'person-remove', tone: 'muted' },
  roll_deletion: { icon: 'trash', tone: 'danger' },
} as const;

interface RollHistoryEntryProps {
  submission: RollSubmission;
  history: RollSubmission[];
}

function getEventName(
  { kind, outcome, revision }: RollSubmission,
  history: RollSubmission[],
): keyof typeof EVENT_STYLES {
  if (outcome === 'pending_approval') return 'pending';
  if (outcome === 'rejected' || outcome === 'superseded') return outcome;
  if (kind === 'record_deletion' || kind === 'roll_deletion') return kind;
  if (revision === null) return 'unchanged';
  const previousEntry = history.find((entry) => entry.revision === revision - 1);
  return revision === 1 || previousEntry?.kind === 'roll_deletion' ? 'taken' : 'corrected';
}

export function RollHistoryEntry({ submission, history }: RollHistoryEntryProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSchool();
  const { changes, decided_at: decidedAt } = submission;
  const eventName = getEventName(submission, history);
  const authorName = submission.author_name ?? t('common.formerMember');
  const decision =
    eventName !== 'superseded' &&
    decidedAt &&
    t(`approvals.history.${eventName === 'rejected' ? 'rejectedBy' : 'approvedBy'}`, {
      name: submission.decided_by_name ?? t('common.formerMember'),
      time: formatInstant(decidedAt, timezone),
    });

  return (
    <View className="py-1">
      <TimelineItem
        {...EVENT_STYLES[eventName]}
        title={t(`approvals.history.event.${eventName}`)}
        captions={[
          joinDetails(authorName, formatInstant(submission.created_at, timezone)),
          decision,
          changes.length === 0 && eventName === 'taken' && t('analysis.absences.everyonePresent'),
        ]}
      >
        {changes.length > 0 && <RollChangeList changes={changes} />}
      </TimelineItem>
    </View>
  );
}
