import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary, SkeletonRows } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { getDistrictReturnOptions } from '@/services/api/generated';
import { shareMonthlyReturn } from '@/services/csvExports';
import { buildMonthlyReturnDocument } from '@/utils/documents/monthlyReturnDocument';
import { getMonthStart } from '@/utils/domain/dates';

import { DocumentActions } from './DocumentActions';
import { MonthStepper } from './MonthStepper';

interface MonthlyReturnActionsProps {
  /** A date in the first month to offer. The default is today. */
  initialDate?: string;
  onClose: () => void;
}

export function MonthlyReturnActions({
  initialDate,
  onClose,
}: MonthlyReturnActionsProps): ReactElement {
  const { t } = useTranslation();
  const currentMonth = getMonthStart(useSchoolToday());
  const [month, setMonth] = useState(getMonthStart(initialDate ?? currentMonth));
  const query = useQuery(getDistrictReturnOptions({ query: { period: 'month', date: month } }));

  return (
    <>
      <MonthStepper
        month={month}
        currentMonth={currentMonth}
        report={query.data}
        onChange={setMonth}
      />
      <QueryBoundary isInline query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {(report) => (
          <DocumentActions
            buildDocument={() => buildMonthlyReturnDocument(report, query.dataUpdatedAt)}
            extraAction={{
              icon: 'grid',
              label: t('printing.monthlyReturn.csv'),
              hint: t('printing.monthlyReturn.csvHint'),
              task: (options) => shareMonthlyReturn(report, options),
            }}
            onClose={onClose}
          />
        )}
      </QueryBoundary>
    </>
  );
}
