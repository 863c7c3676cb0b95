import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric, MetricRow, Notice } from '@/components/ui';
import type { AnnouncementResult } from '@/services/api/generated';
import { formatNumber } from '@/utils/formatting/numbers';

interface AnnouncementCountsProps {
  counts: Omit<AnnouncementResult, 'id' | 'remaining_sms_segment_count'>;
}

/** Whom an announcement reaches, and what it costs. */
export function AnnouncementCounts({ counts }: AnnouncementCountsProps): ReactElement {
  const { t } = useTranslation();
  const metrics = [
    ['recipients', counts.recipient_count],
    ['bySms', counts.sms_recipient_count],
    ['segments', counts.sms_segment_count],
  ] as const;
  return (
    <>
      <MetricRow>
        {metrics
          .filter(([name, count]) => name === 'recipients' || count > 0)
          .map(([name, count]) => (
            <Metric
              key={name}
              value={formatNumber(count)}
              label={t(`announcements.counts.${name}`, { count })}
            />
          ))}
      </MetricRow>
      {counts.unreachable_count > 0 && (
        <Notice
          icon="alert-circle"
          tone="warning"
          message={t('announcements.counts.unreachable', { count: counts.unreachable_count })}
        />
      )}
    </>
  );
}
