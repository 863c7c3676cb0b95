import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, QueryBoundary, Stepper } from '@/components/ui';
import { usePupilCalendar } from '@/hooks/reports/history/usePupilCalendar';
import type { Pupil } from '@/services/api/generated';
import { formatDate } from '@/utils/formatting/dates';
import { capitalizeText } from '@/utils/formatting/text';

import { MonthHeatmap } from './MonthHeatmap';
import { MonthHeatmapSkeleton } from './PupilHistorySkeleton';

interface PupilCalendarCardProps {
  pupil: Pupil;
  onSelectDate: (date: string) => void;
}

export function PupilCalendarCard({ pupil, onSelectDate }: PupilCalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const { query, monthStart, previousMonthStart, nextMonthStart, setMonthStart } =
    usePupilCalendar(pupil);
  return (
    <Card>
      {/* The negative margin leaves room for six 48-point targets on a 360-point screen. */}
      <View className="-mx-1.5 -mb-1 -mt-3 gap-2">
        <Stepper
          label={capitalizeText(formatDate(monthStart, 'month'))}
          previous={{ label: t('analysis.previous.month'), value: previousMonthStart }}
          next={{ label: t('analysis.next.month'), value: nextMonthStart }}
          onChange={setMonthStart}
        />
        <QueryBoundary isInline query={query} skeleton={<MonthHeatmapSkeleton />}>
          {({ days, excused_dates }) => (
            <MonthHeatmap
              monthStart={monthStart}
              days={days}
              excusedDates={excused_dates}
              onSelectDate={onSelectDate}
            />
          )}
        </QueryBoundary>
      </View>
    </Card>
  );
}
