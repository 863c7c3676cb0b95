import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  DAY_STATUS_ICONS,
  findDayStatus,
  formatDayLabel,
} from '@/components/reports/history/dayStatus';
import { IconCircle, Text } from '@/components/ui';
import type { PupilDay } from '@/services/api/generated';
import { getWeekday, listSchoolWeekDates } from '@/utils/domain/dates';
import { formatWeekday } from '@/utils/formatting/dates';

interface ChildWeekStripProps {
  startDate: string;
  days: PupilDay[];
}

export function ChildWeekStrip({ startDate, days }: ChildWeekStripProps): ReactElement {
  return (
    <View className="flex-row justify-between">
      {listSchoolWeekDates(startDate).map((date) => {
        const status = findDayStatus(days, date);
        return (
          <View
            key={date}
            accessible
            role="img"
            aria-label={formatDayLabel(date, status)}
            className="items-center gap-1"
          >
            <Text variant="caption">{formatWeekday(getWeekday(date), 'short')}</Text>
            {status === 'unrecorded' ? (
              <View className="size-10 rounded-full border border-dashed border-muted/40" />
            ) : (
              <IconCircle {...DAY_STATUS_ICONS[status]} />
            )}
          </View>
        );
      })}
    </View>
  );
}
