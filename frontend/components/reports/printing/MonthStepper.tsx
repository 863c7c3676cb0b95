import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui';
import { addMonths, getMonthStart } from '@/utils/domain/dates';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

interface MonthStepperProps {
  /** Each month is given by its first date. */
  month: string;
  currentMonth: string;
  /** The month's report, once it has loaded. */
  report: { previous_date: string | null } | undefined;
  onChange: (month: string) => void;
}

export function MonthStepper({
  month,
  currentMonth,
  report,
  onChange,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      label={capitalizeText(formatDate(month, 'month'))}
      previous={{
        label: t('analysis.previous.month'),
        value: report ? report.previous_date : addMonths(month, -1),
      }}
      next={{
        label: t('analysis.next.month'),
        value: month < currentMonth ? addMonths(month, 1) : null,
      }}
      onChange={(date) => onChange(getMonthStart(date))}
    />
  );
}
