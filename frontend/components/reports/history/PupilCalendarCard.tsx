import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { MonthStepper } from '@/components/reports/MonthStepper';
import { Card, QueryBoundary } from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { Pupil } from '@/services/api/generated';
import { getPupilCalendarOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { getMonthStart } from '@/utils/domain/dates';

import { MonthHeatmap } from './MonthHeatmap';
import { MonthHeatmapSkeleton } from './PupilHistorySkeleton';

interface PupilCalendarCardProps {
  pupil: Pupil;
  onSelectDate: (date: string) => void;
}

/** The months from the pupil's first record to today, or to their last excused date. */
export function PupilCalendarCard({ pupil, onSelectDate }: PupilCalendarCardProps): ReactElement {
  const today = useSchoolToday(pupil.school_id);
  const [monthStart, setMonthStart] = useState(getMonthStart(pupil.withdrawal_date ?? today));
  const query = useScreenQuery(
    getPupilCalendarOptions({ path: { pupil_id: pupil.id }, query: { date: monthStart } }),
  );
  const lastExcusedDate = query.data?.last_excused_date ?? today;
  return (
    <Card>
      {/* The negative margin leaves room for six 48-point targets on a 360-point screen. */}
      <View className="-mx-1.5 -mb-1 -mt-3 gap-2">
        <MonthStepper
          month={monthStart}
          hasPreviousMonth={(query.data?.first_record_date ?? monthStart) < monthStart}
          maximumDate={lastExcusedDate > today ? lastExcusedDate : today}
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
