import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, QueryBoundary, SkeletonBlock, Text } from '@/components/ui';
import { usePupilCalendar } from '@/hooks/history/usePupilCalendar';
import type { Pupil } from '@/services/api/generated';
import { capitalizeText, formatDate } from '@/utils/formatDates';

import { MonthHeatmap } from './MonthHeatmap';

interface PupilCalendarCardProps {
  pupil: Pupil;
  onSelectDate: (date: string) => void;
}

export function PupilCalendarCard({ pupil, onSelectDate }: PupilCalendarCardProps): ReactElement {
  const { t } = useTranslation();
  const { query, monthStart, hasPreviousMonth, hasNextMonth, shiftMonth } = usePupilCalendar(pupil);
  return (
    <Card>
      {/* The negative margin leaves room for six 48-point targets on a 360-point screen. */}
      <View className="-mx-1.5 -mb-1 -mt-3">
        <View className="flex-row items-center">
          <IconButton
            isPlain
            icon="chevron-back"
            label={t('history.previousMonth')}
            isDisabled={!hasPreviousMonth}
            onPress={() => shiftMonth(-1)}
          />
          <Text variant="section" role="heading" className="flex-1 text-center">
            {capitalizeText(formatDate(monthStart, 'month'))}
          </Text>
          <IconButton
            isPlain
            icon="chevron-forward"
            label={t('history.nextMonth')}
            isDisabled={!hasNextMonth}
            onPress={() => shiftMonth(1)}
          />
        </View>
        <QueryBoundary
          isInline
          query={query}
          skeleton={<SkeletonBlock className="h-60 rounded-row" />}
        >
          {({ days }) => (
            <MonthHeatmap monthStart={monthStart} days={days} onSelectDate={onSelectDate} />
          )}
        </QueryBoundary>
      </View>
    </Card>
  );
}
