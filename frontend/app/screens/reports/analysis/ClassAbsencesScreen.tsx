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
  Metric,
  MetricRow,
  QueryBoundary,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { useSyncSubtitle } from '@/hooks/useSyncSubtitle';
import { type ClassAbsences, getClassAbsencesOptions } from '@/services/api/generated';
import { type PeriodSelection } from '@/utils/domain/reports';
import { formatNumber, formatRate } from '@/utils/formatting/numbers';

const SKELETON = (
  <ReportSkeleton metricCount={2}>
    <SkeletonRows />
  </ReportSkeleton>
);

export function ClassAbsencesScreen({ route }: ScreenProps<'ClassAbsences'>): ReactElement {
  const { t } = useTranslation();
  const { classId, date } = route.params;
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'week', date });
  const [grouping, setGrouping] = useState<AbsenceGrouping>('byDay');
  const query = useScreenQuery(
    getClassAbsencesOptions({ path: { class_id: classId }, query: selection }),
  );
  const subtitle = useSyncSubtitle(query, query.data?.class_name);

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
    <StackScreen title={t('analysis.absences.title')} subtitle={subtitle}>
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
