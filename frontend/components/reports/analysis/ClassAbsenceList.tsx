import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Badge,
  EmptyState,
  ListRow,
  ScreenList,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { ClassAbsenceDay, ClassAbsences, PupilAbsenceCounts } from '@/services/api/generated';
import { formatRelativeDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { formatRate } from '@/utils/formatting/numbers';
import { joinDetails } from '@/utils/formatting/text';

import { EmptyPeriod, type PeriodControlProps } from './PeriodControls';

export const ABSENCE_GROUPINGS = ['byDay', 'byPupil'] as const;
export type AbsenceGrouping = (typeof ABSENCE_GROUPINGS)[number];

function DayHeader({ day, today }: { day: ClassAbsenceDay; today: string }): ReactElement {
  const { t } = useTranslation();
  const rate = `${t('dashboard.attendance')} ${formatRate(day.attendance_rate)}`;
  const emptyReason = day.attendance_rate === 100 ? 'everyonePresent' : 'formerPupilsOnly';
  return (
    <View className="pt-2">
      <SectionHeader
        title={formatRelativeDate(day.date, today)}
        trailing={<Badge label={rate} />}
      />
      {day.pupils.length === 0 && (
        <Text variant="secondary">{t(`analysis.absences.${emptyReason}`)}</Text>
      )}
    </View>
  );
}

function PupilAbsenceRow({ pupil }: { pupil: PupilAbsenceCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = formatFullName(pupil);
  const counts = [
    ['missedCount', pupil.absent_count],
    ['excusedCount', pupil.excused_count],
    ['lateCount', pupil.late_count],
  ] as const;

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        ...counts.map(([key, count]) => count > 0 && t(`analysis.absences.${key}`, { count })),
      )}
      leading={<Avatar name={name} />}
      onPress={() => navigation.navigate('PupilDetail', { pupilId: pupil.pupil_id })}
    />
  );
}

function NoAbsencesState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title={t('analysis.absences.noneTitle')}
      message={t('analysis.absences.noneMessage')}
    />
  );
}

interface ClassAbsenceListProps extends PeriodControlProps {
  absences: ClassAbsences;
  grouping: AbsenceGrouping;
  header: ReactElement;
}

export function ClassAbsenceList({
  absences,
  grouping,
  header,
  ...periodProps
}: ClassAbsenceListProps): ReactElement {
  const today = useSchoolToday(absences.school_id);
  const { days, pupils } = absences;

  return (
    <ScreenList
      data={grouping === 'byPupil' ? pupils : days.flatMap((day) => [day, ...day.pupils])}
      getItemType={(item) => ('date' in item ? 'day' : 'pupil')}
      ItemSeparatorComponent={null}
      ListHeaderComponent={header}
      ListEmptyComponent={
        days.length === 0 ? <EmptyPeriod {...periodProps} report={absences} /> : <NoAbsencesState />
      }
      renderItem={({ item }) =>
        'date' in item ? <DayHeader day={item} today={today} /> : <PupilAbsenceRow pupil={item} />
      }
    />
  );
}
