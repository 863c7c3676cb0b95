import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/ui';
import { addMonths, getMonthStart } from '@/utils/domain/dates';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

interface MonthStepperProps {
  /** Each month is given by its first date. */
  month: string;
  hasPreviousMonth: boolean;
  /** A date in the last month to offer. */
  maximumDate: string;
  onChange: (month: string) => void;
}

export function MonthStepper({
  month,
  hasPreviousMonth,
  maximumDate,
  onChange,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const previousMonth = hasPreviousMonth ? addMonths(month, -1) : null;
  const nextMonth = month < getMonthStart(maximumDate) ? addMonths(month, 1) : null;

  return (
    <Stepper
      label={capitalizeText(formatDate(month, 'month'))}
      previous={{ label: t('analysis.previous.month'), value: previousMonth }}
      next={{ label: t('analysis.next.month'), value: nextMonth }}
      onChange={onChange}
    />
  );
}
