import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { PupilDay } from '@/services/api/generated';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { buildMonthGrid } from '@/utils/domain/monthGrid';
import { formatDate, formatWeekday } from '@/utils/formatting/dates';

import { findDayStatus, formatDayLabel } from './dayStatus';

/** The statuses differ in fill or border as well as in colour. */
const CELL_STYLES = {
  present: { className: 'border-0 bg-success-tint', color: 'success' },
  late: { className: 'border-0 bg-success-tint', color: 'success' },
  partly_absent: { className: 'border-b-[3px] border-warning bg-warning-tint', color: 'warning' },
  absent: { className: 'border-0 bg-danger', color: 'page' },
  partlyExcused: { className: 'border-b-[3px] border-info bg-info-tint', color: 'info' },
  excused: { className: 'border border-dashed border-info bg-info-tint', color: 'info' },
  excusedAhead: { className: 'border border-dashed border-info', color: 'info' },
  unrecorded: { className: 'border border-outline', color: 'muted' },
} as const;

const LEGEND_STATUSES = [
  'present',
  'late',
  'partly_absent',
  'absent',
  'partlyExcused',
  'excused',
  'excusedAhead',
] as const;

type CellStatus = keyof typeof CELL_STYLES;

interface DayCellProps {
  date: string;
  status: CellStatus;
  onPress: () => void;
}

function DayCell({ date, status, onPress }: DayCellProps): ReactElement {
  const { className, color } = CELL_STYLES[status];
  const label = formatDayLabel(date, status);
  const cell = (
    <View className={clsx('m-0.5 h-11 items-center justify-center rounded-[12px]', className)}>
      <Text variant="secondary" weight="semibold" color={color}>
        {formatDate(date, 'day')}
      </Text>
      {status === 'late' && (
        <View className="absolute right-1 top-1">
          <Icon name="time" color="warning" size={11} />
        </View>
      )}
    </View>
  );
  return status === 'present' || status === 'unrecorded' || status === 'excusedAhead' ? (
    <View accessible role="img" aria-label={label} className="flex-1">
      {cell}
    </View>
  ) : (
    <Touchable aria-label={label} onPress={onPress} className="flex-1">
      {cell}
    </Touchable>
  );
}

function HeatmapLegend({ cellStatuses }: { cellStatuses: CellStatus[] }): ReactElement {
  const { t } = useTranslation();
  const statuses = LEGEND_STATUSES.filter((status) => cellStatuses.includes(status));
  return (
    <View aria-hidden className="mt-3 flex-row flex-wrap justify-evenly gap-x-1.5 gap-y-1">
      {statuses.map((status) => (
        <View key={status} className="flex-row items-center gap-1">
          <View
            className={clsx(
              'size-3.5 items-center justify-center rounded-[5px]',
              CELL_STYLES[status].className,
            )}
          >
            {status === 'present' && <View className="size-1.5 rounded-full bg-success" />}
            {status === 'late' && <Icon name="time" color="warning" size={11} />}
          </View>
          <Text variant="caption">{t(`history.dayStatus.${status}`)}</Text>
        </View>
      ))}
      {statuses.length === 0 && <Text variant="caption">{t('history.noRollsInMonth')}</Text>}
    </View>
  );
}

interface MonthHeatmapProps {
  monthStart: string;
  days: PupilDay[];
  /** The coming dates that an excuse covers. */
  excusedDates: string[];
  /** Called for a date that has an absence or a late arrival. */
  onSelectDate: (date: string) => void;
}

export function MonthHeatmap({
  monthStart,
  days,
  excusedDates,
  onSelectDate,
}: MonthHeatmapProps): ReactElement {
  function getCellStatus(date: string): CellStatus {
    const status = findDayStatus(days, date);
    return status === 'unrecorded' && excusedDates.includes(date) ? 'excusedAhead' : status;
  }

  return (
    <View>
      <View aria-hidden className="mb-1 flex-row">
        {SCHOOL_WEEKDAYS.map((weekday) => (
          <Text key={weekday} variant="caption" className="flex-1 text-center">
            {formatWeekday(weekday, 'short')}
          </Text>
        ))}
      </View>
      {buildMonthGrid(monthStart).map((dates, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {dates.map((date, columnIndex) =>
            date === null ? (
              <View key={columnIndex} className="flex-1" />
            ) : (
              <DayCell
                key={date}
                date={date}
                status={getCellStatus(date)}
                onPress={() => onSelectDate(date)}
              />
            ),
          )}
        </View>
      ))}
      <HeatmapLegend
        cellStatuses={[...days.map(({ date }) => date), ...excusedDates].map(getCellStatus)}
      />
    </View>
  );
}
