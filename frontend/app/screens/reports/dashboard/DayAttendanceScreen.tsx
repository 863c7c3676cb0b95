import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { NoClassesState } from '@/components/reports/dashboard/NoClassesState';
import { ListRow, QueryList, RateRing, SkeletonRows, StackScreen } from '@/components/ui';
import { useClassDays } from '@/hooks/reports/dashboard/useClassDays';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import type { ClassDay } from '@/services/api/generated';
import {
  formatAbsentPupils,
  formatAttendanceTitle,
  getRateColor,
} from '@/utils/formatting/reports';

export function DayAttendanceScreen({
  navigation,
  route,
}: ScreenProps<'DayAttendance'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId, date } = route.params;
  const school = useSchool(schoolId);
  const today = useSchoolToday(schoolId);
  const query = useClassDays(school, date);
  const subtitle = useSyncSubtitle(query, school.name);

  function renderClass({ item }: { item: ClassDay }): ReactElement {
    return (
      <ListRow
        isOutlined
        title={item.class_name}
        subtitle={formatAbsentPupils(item)}
        trailing={
          <RateRing
            label={t('dashboard.attendance')}
            rate={item.attendance_rate}
            color={getRateColor(item.attendance_rate, school)}
            size={64}
          />
        }
        onPress={() =>
          navigation.navigate('ClassAbsences', {
            classId: item.class_id,
            selection: { period: 'week', date },
          })
        }
      />
    );
  }

  return (
    <StackScreen
      title={formatAttendanceTitle(query.data?.date ?? date ?? today, today)}
      subtitle={subtitle}
    >
      <QueryList
        query={query}
        skeleton={<SkeletonRows isOutlined />}
        data={query.data?.items}
        keyExtractor={({ class_id }) => class_id}
        ListEmptyComponent={NoClassesState}
        renderItem={renderClass}
      />
    </StackScreen>
  );
}
