import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartCard } from '@/components/charts/ChartCard';
import { GenderLineChart } from '@/components/charts/GenderLineChart';
import type { AttendanceTrend, GenderTotals } from '@/services/api/generated';
import { sortAscending } from '@/utils/domain/lists';
import { formatDate, formatWeekday } from '@/utils/formatting/dates';
import { formatRate } from '@/utils/formatting/numbers';
import { formatTerm } from '@/utils/formatting/reports';

const MAX_WEEK_LABEL_COUNT = 4;

interface TrendChartsProps {
  trend: AttendanceTrend;
  pupilCounts: GenderTotals;
}

export function TrendCharts({ trend, pupilCounts }: TrendChartsProps): ReactElement | null {
  const { t } = useTranslation();
  const [lowestWeekday, nextWeekday] = sortAscending(
    trend.weekdays,
    (rates) => rates.attendance_rate,
  );
  if (!lowestWeekday) return null;
  const hasLowestWeekday =
    nextWeekday && nextWeekday.attendance_rate !== lowestWeekday.attendance_rate;

  return (
    <>
      <ChartCard title={t('analysis.trend.title')} subtitle={formatTerm(trend)}>
        <GenderLineChart
          pupilCounts={pupilCounts}
          labelInterval={Math.ceil(trend.weeks.length / MAX_WEEK_LABEL_COUNT)}
          points={trend.weeks.map((rates) => {
            const date = formatDate(rates.start_date, 'dayMonth');
            return { label: date, description: t('analysis.trend.week', { date }), rates };
          })}
        />
      </ChartCard>
      <ChartCard
        title={t('analysis.trend.weekdaysTitle')}
        subtitle={
          hasLowestWeekday
            ? t('analysis.trend.lowestWeekday', {
                weekday: formatWeekday(lowestWeekday.weekday, 'long'),
                rate: formatRate(lowestWeekday.attendance_rate),
              })
            : t('analysis.trend.noLowestWeekday')
        }
      >
        <GenderLineChart
          pupilCounts={pupilCounts}
          points={trend.weekdays.map((rates) => ({
            label: formatWeekday(rates.weekday, 'short'),
            description: formatWeekday(rates.weekday, 'long'),
            rates,
          }))}
        />
      </ChartCard>
    </>
  );
}
