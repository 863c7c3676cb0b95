import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedTabs, Sheet, SheetButton } from '@/components/ui';
import type { QueryState } from '@/services/api/combineQueries';
import type { SchoolSummaryPage } from '@/services/api/generated';
import { buildComparisonDocument } from '@/utils/documents/comparisonDocument';
import type { PeriodSelection } from '@/utils/domain/reports';
import type { SchoolOrder } from '@/utils/domain/schoolOrder';
import { formatPeriod } from '@/utils/formatting/reports';

import { DocumentActions } from './DocumentActions';
import { MonthlyReturnActions } from './MonthlyReturnActions';

const DOCUMENT_KINDS = ['comparison', 'monthlyReturn'] as const;

interface ComparisonPrintButtonProps {
  selection: PeriodSelection;
  order: SchoolOrder;
  /** The comparison, with its schools in that order. */
  query: QueryState<SchoolSummaryPage>;
}

export function ComparisonPrintButton({
  selection: { period, date },
  order,
  query,
}: ComparisonPrintButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof DOCUMENT_KINDS)[number]>('comparison');
  const { data: comparison, dataUpdatedAt: updatedAt } = query;
  if (!comparison) return null;
  return (
    <SheetButton
      icon="share-outline"
      label={t('printing.open')}
      renderSheet={(onClose) => (
        <Sheet
          title={t(`printing.${kind}.title`)}
          subtitle={
            kind === 'comparison'
              ? formatPeriod(period, comparison)
              : t('analysis.schools.count', { count: comparison.items.length })
          }
          onClose={onClose}
        >
          <SegmentedTabs
            options={DOCUMENT_KINDS.map((value) => ({ value, label: t(`printing.${value}.tab`) }))}
            value={kind}
            onChange={setKind}
          />
          {kind === 'comparison' ? (
            <DocumentActions
              buildDocument={() =>
                buildComparisonDocument({ comparison, period, order, updatedAt })
              }
              onClose={onClose}
            />
          ) : (
            <MonthlyReturnActions initialDate={date} onClose={onClose} />
          )}
        </Sheet>
      )}
    />
  );
}
