import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodTabs } from '@/components/reports/analysis/PeriodControls';
import { ReportSkeleton } from '@/components/reports/analysis/ReportSkeleton';
import { SchoolComparison } from '@/components/reports/analysis/SchoolComparison';
import { ComparisonPrintButton } from '@/components/reports/printing/ComparisonPrintButton';
import { QueryBoundary, SkeletonCards, TabScreen } from '@/components/ui';
import { useSchoolComparison } from '@/hooks/reports/analysis/useSchoolComparison';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import { type PeriodSelection } from '@/utils/domain/reports';
import type { SchoolOrder } from '@/utils/domain/schoolOrder';

const SKELETON = (
  <ReportSkeleton>
    <SkeletonCards cardCount={3} />
  </ReportSkeleton>
);

export function SchoolsScreen(): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'term' });
  const [order, setOrder] = useState<SchoolOrder>('gap');
  const [search, setSearch] = useState('');
  const { query, sortedSchools } = useSchoolComparison(selection, order);
  const schoolCount = query.data && t('analysis.schools.count', { count: query.data.items.length });
  const subtitle = useSyncSubtitle(query, schoolCount);

  return (
    <TabScreen
      title={t('common.tabs.Schools')}
      subtitle={subtitle}
      action={
        <ComparisonPrintButton selection={selection} order={order} query={sortedSchools.query} />
      }
    >
      <PeriodTabs selection={selection} onChange={setSelection} />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(comparison) => (
          <SchoolComparison
            comparison={comparison}
            sortedSchools={sortedSchools}
            selection={selection}
            onChange={setSelection}
            order={order}
            onChangeOrder={setOrder}
            search={search}
            onChangeSearch={setSearch}
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
