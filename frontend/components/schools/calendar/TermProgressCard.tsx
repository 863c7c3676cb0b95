import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import type { CalendarPeriod } from '@/services/api/generated';
import { getTermWeekNumber } from '@/utils/domain/calendar';
import { formatDate } from '@/utils/formatting/dates';

export function TermProgressCard({
  term,
  today,
}: {
  term: CalendarPeriod;
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const weekNumber = getTermWeekNumber(term, today);
  const weekCount = getTermWeekNumber(term, term.end_date);
  return (
    <Card outline="primary">
      <Text color="muted">{term.name}</Text>
      <Text variant="metric">{t('calendar.weekOfTerm', { weekNumber, weekCount })}</Text>
      <View className="mb-2 mt-3 h-2.5 rounded-full bg-control">
        <View
          className="h-2.5 rounded-full bg-primary"
          style={{ width: `${(100 * weekNumber) / weekCount}%` }}
        />
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">{formatDate(term.start_date, 'dayMonth')}</Text>
        <Text variant="caption">{formatDate(term.end_date, 'dayMonth')}</Text>
      </View>
    </Card>
  );
}
