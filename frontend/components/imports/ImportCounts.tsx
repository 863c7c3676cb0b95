import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Metric, MetricRow } from '@/components/ui';
import type { ImportRowStatus } from '@/services/api/generated';
import { countRows, type ImportPreview } from '@/utils/domain/imports';
import { formatNumber } from '@/utils/formatting/numbers';

const METRICS = [
  { status: 'valid', color: 'success', showsZero: true },
  { status: 'update', color: 'info', showsZero: false },
  { status: 'invalid', color: 'danger', showsZero: true },
  { status: 'duplicate', color: 'foreground', showsZero: true },
] as const;

interface ImportCountsProps {
  preview: ImportPreview;
  onSelect?: (status: ImportRowStatus) => void;
}

export function ImportCounts({ preview, onSelect }: ImportCountsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MetricRow>
      {METRICS.map(({ status, color, showsZero }) => {
        const rowCount = countRows(preview, status);
        if (rowCount === 0 && !showsZero) return null;
        return (
          <Metric
            key={status}
            value={formatNumber(rowCount)}
            label={t(`imports.counts.${status}`)}
            color={rowCount > 0 ? color : 'muted'}
            onPress={onSelect && rowCount > 0 ? () => onSelect(status) : undefined}
          />
        );
      })}
    </MetricRow>
  );
}
