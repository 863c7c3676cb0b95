import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric, MetricRow } from '@/components/ui';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import { selectDraftStatuses } from '@/services/offline/selectors';
import { applyDraft, type RollPupil } from '@/utils/domain/rollPupils';
import { type Lesson, listPupilIds } from '@/utils/domain/rolls';
import { formatNumber } from '@/utils/formatting/numbers';

const COUNTS = [
  { status: 'present', color: 'success' },
  { status: 'absent', color: 'danger' },
  { status: 'late', color: 'warning' },
] as const;

interface RollCountsProps {
  lesson: Lesson;
  pupils: RollPupil[];
}

export function RollCounts({ lesson, pupils }: RollCountsProps): ReactElement {
  const { t } = useTranslation();
  const draft = useOfflineStore((state) => selectDraftStatuses(state, lesson));
  const statuses = applyDraft(pupils, draft);
  return (
    <MetricRow>
      {COUNTS.map(({ status, color }) => {
        const count = listPupilIds(statuses, status).length;
        return (
          <Metric
            key={status}
            label={t(`rolls.counts.${status}`, { count })}
            value={formatNumber(count)}
            color={color}
          />
        );
      })}
    </MetricRow>
  );
}
