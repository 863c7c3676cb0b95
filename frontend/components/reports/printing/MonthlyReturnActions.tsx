import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MonthStepper } from '@/components/reports/MonthStepper';
import { QueryBoundary, SkeletonRows } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { getDistrictReturnOptions } from '@/services/api/generated';
import { shareMonthlyReturn } from '@/services/csvExports';
import { buildMonthlyReturnDocument } from '@/utils/documents/monthlyReturnDocument';
import { addDays, getMonthStart } from '@/utils/domain/dates';

import { DocumentActions } from './DocumentActions';

/** A month's return is usually made in the first days of the next. */
const REPORTING_DELAY_DAYS = 14;

interface MonthlyReturnActionsProps {
  /** The default is every school that the account can compare. */
  schoolId?: string;
  /** A date in the first month to offer. The default is the month that is due. */
  initialDate?: string;
  onClose: () => void;
}

export function MonthlyReturnActions({
  schoolId,
  initialDate,
  onClose,
}: MonthlyReturnActionsProps): ReactElement {
  const { t } = useTranslation();
  const today = useSchoolToday();
  const dueDate = addDays(today, -REPORTING_DELAY_DAYS);
  const [month, setMonth] = useState(getMonthStart(initialDate ?? dueDate));
  const query = useQuery(
    getDistrictReturnOptions({ query: { school_id: schoolId, period: 'month', date: month } }),
  );

  return (
    <>
      <MonthStepper
        month={month}
        hasPreviousMonth={query.data?.previous_date !== null}
        maximumDate={today}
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
              task: (options) => shareMonthlyReturn(schoolId, report, options),
            }}
            onClose={onClose}
          />
        )}
      </QueryBoundary>
    </>
  );
}
