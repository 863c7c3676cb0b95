import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState, SegmentedTabs, Stepper } from '@/components/ui';
import type { PeriodDates, PeriodSelection } from '@/utils/domain/reports';
import { formatPeriod } from '@/utils/formatting/reports';

const PERIODS = ['week', 'month', 'term'] as const;

export interface PeriodControlProps {
  selection: PeriodSelection;
  onChange: (selection: PeriodSelection) => void;
}

/** A tab selects the current week, month or term. */
export function PeriodTabs({ selection, onChange }: PeriodControlProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="px-5 pb-1">
      <SegmentedTabs
        options={PERIODS.map((value) => ({ value, label: t(`analysis.period.${value}`) }))}
        value={selection.period}
        onChange={(period) => onChange({ period })}
      />
    </View>
  );
}

interface PeriodStepperProps extends PeriodControlProps {
  report: PeriodDates & { previous_date: string | null; next_date: string | null };
}

export function PeriodStepper({ selection, onChange, report }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { period } = selection;
  return (
    <Stepper
      label={formatPeriod(period, report)}
      previous={{ label: t(`analysis.previous.${period}`), value: report.previous_date }}
      next={{ label: t(`analysis.next.${period}`), value: report.next_date }}
      onChange={(date) => onChange({ period, date })}
    />
  );
}

export function EmptyPeriod({ selection, onChange, report }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation();
  const { period } = selection;
  const date = report.previous_date;
  return (
    <EmptyState
      icon="stats-chart"
      title={t('analysis.noRollsTitle')}
      message={t('analysis.noRollsMessage')}
      action={
        date
          ? {
              label: t(`analysis.seePrevious.${period}`),
              onPress: () => onChange({ period, date }),
            }
          : undefined
      }
    />
  );
}
