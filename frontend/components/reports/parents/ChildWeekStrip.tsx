import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  DAY_STATUS_ICONS,
  findDayStatus,
  formatDayLabel,
} from '@/components/reports/history/dayStatus';
import { IconCircle, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import type { PupilDay } from '@/services/api/generated';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';
import { getWeekday, listSchoolWeekDates } from '@/utils/domain/dates';
import { formatWeekday } from '@/utils/formatting/dates';

interface ChildWeekStripProps {
  startDate: string;
  days: PupilDay[];
}

export function ChildWeekStrip({ startDate, days }: ChildWeekStripProps): ReactElement {
  const size = useIsNarrowLayout() ? 34 : 40;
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
            <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {formatWeekday(getWeekday(date), 'short')}
            </Text>
            {status === 'unrecorded' ? (
              <View
                className="rounded-full border border-dashed border-muted/40"
                style={{ width: size, height: size }}
              />
            ) : (
              <IconCircle {...DAY_STATUS_ICONS[status]} size={size} />
            )}
          </View>
        );
      })}
    </View>
  );
}
