import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui';
import type { Period, SchoolSummaryPage } from '@/services/api/generated';
import { buildComparisonDocument } from '@/utils/documents/comparisonDocument';
import { formatPeriod } from '@/utils/domain/reports';
import type { SchoolOrder } from '@/utils/domain/schoolOrder';

import { DocumentActions } from './DocumentActions';
import { PrintButton } from './PrintButton';

interface ComparisonPrintButtonProps {
  period: Period;
  order: SchoolOrder;
  query: UseQueryResult<SchoolSummaryPage, unknown>;
}

export function ComparisonPrintButton({
  period,
  order,
  query,
}: ComparisonPrintButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: comparison, dataUpdatedAt: updatedAt } = query;
  if (!comparison) return null;
  return (
    <PrintButton
      icon="share-outline"
      renderSheet={(onClose) => (
        <Sheet
          title={t('printing.comparison.title')}
          subtitle={formatPeriod(period, comparison)}
          onClose={onClose}
        >
          <DocumentActions
            buildDocument={() => buildComparisonDocument({ comparison, period, order, updatedAt })}
            onClose={onClose}
          />
        </Sheet>
      )}
    />
  );
}
