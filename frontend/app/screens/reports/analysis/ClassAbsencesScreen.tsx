import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import {
  ABSENCE_GROUPINGS,
  type AbsenceGrouping,
  ClassAbsenceList,
} from '@/components/reports/analysis/ClassAbsenceList';
import { PeriodStepper, PeriodTabs } from '@/components/reports/analysis/PeriodControls';
import { ReportSkeleton } from '@/components/reports/analysis/ReportSkeleton';
import {
  ChipTabs,
  IconButton,
  Metric,
  MetricRow,
  QueryBoundary,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import { type ClassAbsences, getClassAbsencesOptions } from '@/services/api/generated';
import { type PeriodSelection } from '@/utils/domain/reports';
import { formatNumber, formatRate } from '@/utils/formatting/numbers';
import { formatSchoolYear } from '@/utils/formatting/schoolYears';
import { joinDetails } from '@/utils/formatting/text';

const SKELETON = (
  <ReportSkeleton metricCount={2}>
    <SkeletonRows />
  </ReportSkeleton>
);

export function ClassAbsencesScreen({
  navigation,
  route,
}: ScreenProps<'ClassAbsences'>): ReactElement {
  const { t } = useTranslation();
  const { classId, selection: initialSelection = { period: 'week' } } = route.params;
  const [selection, setSelection] = useState<PeriodSelection>(initialSelection);
  const [grouping, setGrouping] = useState<AbsenceGrouping>(
    initialSelection.period === 'week' ? 'byDay' : 'byPupil',
  );
  const query = useScreenQuery(
    getClassAbsencesOptions({ path: { class_id: classId }, query: selection }),
  );
  const { country } = useSchool(query.data?.school_id);
  const subtitle = useSyncSubtitle(
    query,
    query.data &&
      joinDetails(query.data.class_name, formatSchoolYear(query.data.class_year, country)),
  );

  function renderHeader(absences: ClassAbsences): ReactElement {
    return (
      <View className="gap-3">
        <PeriodStepper selection={selection} onChange={setSelection} report={absences} />
        {absences.days.length > 0 && (
          <>
            <MetricRow>
              <Metric
                label={t('dashboard.attendance')}
                value={formatRate(absences.attendance_rate)}
              />
              <Metric
                label={t('analysis.absences.title')}
                value={formatNumber(absences.absent_count)}
              />
            </MetricRow>
            <ChipTabs
              options={ABSENCE_GROUPINGS.map((value) => ({
                value,
                label: t(`analysis.absences.${value}`),
              }))}
              value={grouping}
              onChange={setGrouping}
            />
          </>
        )}
      </View>
    );
  }

  return (
    <StackScreen
      title={t('analysis.absences.title')}
      subtitle={subtitle}
      action={
        <IconButton
          icon="people-outline"
          label={t('analysis.absences.openClass')}
          onPress={() => navigation.navigate('ClassDetail', { classId }, { pop: true })}
        />
      }
    >
      <PeriodTabs selection={selection} onChange={setSelection} />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(absences) => (
          <ClassAbsenceList
            absences={absences}
            grouping={grouping}
            header={renderHeader(absences)}
            selection={selection}
            onChange={setSelection}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
