import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RateGauge } from '@/components/charts/RateGauge';
import { Badge, Button, Card, Legend, Text, Touchable } from '@/components/ui';
import { useCalendar } from '@/hooks/schools/calendar/useCalendar';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { Dashboard, School } from '@/services/api/generated';
import { getWeekday, SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { findCalendarPeriod } from '@/utils/domain/lessons';
import { formatPercentage, formatRate } from '@/utils/formatting/numbers';
import { formatAbsentPupils, formatAttendanceTitle } from '@/utils/formatting/reports';

interface RollCountBadgeProps {
  takenCount: number;
  expectedCount: number;
}

function RollCountBadge({ takenCount, expectedCount }: RollCountBadgeProps): ReactElement {
  const { t } = useTranslation();
  if (expectedCount === 0) return <Badge label={t('dashboard.noRollDue')} />;
  return (
    <Badge
      label={t('dashboard.rollsTaken', { count: takenCount, expectedCount })}
      tone={takenCount < expectedCount ? 'warning' : 'success'}
    />
  );
}

interface AttendanceCardProps {
  school: School;
  dashboard: Dashboard;
}

export function AttendanceCard({ school, dashboard }: AttendanceCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const title = formatAttendanceTitle(dashboard.date, useSchoolToday(school.id));
  const { attendance_rate, date, last_roll_date } = dashboard;
  const closure = findCalendarPeriod(useCalendar(school.id).data?.closures ?? [], date);
  const isSchoolDay = !closure && SCHOOL_WEEKDAYS.includes(getWeekday(date));
  const hasNoLessons = !isSchoolDay && attendance_rate === null;
  const absences = hasNoLessons ? t('dashboard.noLessons') : formatAbsentPupils(dashboard);
  const threshold = t('dashboard.alertThreshold', { rate: formatPercentage(school.risk_rate_pct) });

  return (
    <Card outline="primary">
      <View className={clsx('items-center', !isNarrow && '-mt-3 flex-row justify-between gap-2')}>
        <Text variant="section" role="heading" className="shrink">
          {title}
        </Text>
        <Touchable
          accessibilityHint={t('dashboard.openMissingRolls')}
          className={clsx('min-h-12 justify-center', !isNarrow && 'max-w-[55%]')}
          onPress={() => navigation.navigate('MissingRolls', { schoolId: school.id })}
        >
          <RollCountBadge
            takenCount={dashboard.taken_roll_count}
            expectedCount={dashboard.expected_roll_count}
          />
        </Touchable>
      </View>
      <Touchable
        aria-label={`${title}: ${formatRate(attendance_rate)}. ${absences}. ${threshold}`}
        accessibilityHint={t('dashboard.openClasses')}
        className="gap-3"
        onPress={() => navigation.navigate('DayAttendance', { schoolId: school.id })}
      >
        <RateGauge rate={attendance_rate} threshold={school.risk_rate_pct} caption={absences} />
        <Legend
          items={[
            { label: t('dashboard.attendance'), color: 'primary' },
            { label: threshold, color: 'muted' },
          ]}
        />
      </Touchable>
      {hasNoLessons && last_roll_date !== null && (
        <Button
          isCompact
          variant="secondary"
          label={t('rolls.home.lastSchoolDay')}
          className="mt-3"
          onPress={() =>
            navigation.navigate('DayAttendance', { schoolId: school.id, date: last_roll_date })
          }
        />
      )}
    </Card>
  );
}
