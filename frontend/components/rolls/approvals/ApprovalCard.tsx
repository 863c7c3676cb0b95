import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice, Text } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { RollSubmission } from '@/services/api/generated';
import { formatDate, formatInstant, formatTimeRange } from '@/utils/formatting/dates';
import { formatLessonTitle } from '@/utils/formatting/rolls';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

import { RollChangeList } from './RollChangeList';

interface ApprovalCardProps {
  submission: RollSubmission;
  isDisabled: boolean;
  onApprove: () => void;
  onReject: () => void;
}

export function ApprovalCard({
  submission,
  isDisabled,
  onApprove,
  onReject,
}: ApprovalCardProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useSchool();
  const { approval_reason: reason, changes } = submission;
  const lessonDetails = joinDetails(
    capitalizeText(formatDate(submission.date, 'short')),
    formatTimeRange(submission),
    t('common.pupilCount', { count: submission.record_count }),
  );

  return (
    <Card shape="row" className="gap-3">
      <View>
        <Text variant="section">{formatLessonTitle(submission)}</Text>
        <Text variant="secondary">{lessonDetails}</Text>
        <Text variant="secondary">
          {t('approvals.sentBy', {
            name: submission.author_name ?? t('common.formerMember'),
            time: formatInstant(submission.created_at, timezone),
          })}
        </Text>
      </View>
      {reason ? (
        <Notice
          icon={reason === 'late' ? 'time' : 'people'}
          tone="warning"
          message={t(`approvals.reason.${reason}`)}
        />
      ) : null}
      <View className="gap-1.5">
        <Text variant="caption" weight="semibold">
          {t('approvals.proposedChanges')}
        </Text>
        {changes.length > 0 ? (
          <RollChangeList changes={changes} />
        ) : (
          <Text>{t('approvals.noProposedChanges')}</Text>
        )}
      </View>
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t('approvals.reject')}
          isDisabled={isDisabled}
          className="flex-1"
          onPress={onReject}
        />
        <Button
          isCompact
          label={t('approvals.approve')}
          isDisabled={isDisabled}
          className="flex-1"
          onPress={onApprove}
        />
      </View>
    </Card>
  );
}
