import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import {
  ABSENCE_GROUPINGS,
  type AbsenceGrouping,
  ClassAbsenceList,
} from '@/components/analysis/ClassAbsenceList';
import { PeriodStepper, PeriodTabs } from '@/components/analysis/PeriodControls';
import { ReportSkeleton } from '@/components/analysis/ReportSkeleton';
import {
  Metric,
  MetricRow,
  QueryBoundary,
  SegmentedTabs,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { type ClassAbsences, getClassAbsencesOptions } from '@/services/api/generated';
import { formatNumber, formatRate, MISSING_VALUE } from '@/utils/formatNumbers';
import { formatSyncSubtitle, type PeriodSelection } from '@/utils/reports';

const SKELETON = (
  <ReportSkeleton>
    <SkeletonRows />
  </ReportSkeleton>
);

export function ClassAbsencesScreen({ route }: ScreenProps<'ClassAbsences'>): ReactElement {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<PeriodSelection>({ period: 'week' });
  const [grouping, setGrouping] = useState<AbsenceGrouping>('byDay');
  const query = useScreenQuery(
    getClassAbsencesOptions({ path: { class_id: route.params.classId }, query: selection }),
  );

  function renderHeader(absences: ClassAbsences): ReactElement {
    return (
      <View className="gap-3 pb-1">
        <PeriodStepper selection={selection} onChange={setSelection} report={absences} />
        <MetricRow>
          <Metric label={t('dashboard.attendance')} value={formatRate(absences.attendance_rate)} />
          <Metric
            label={t('analysis.absences.title')}
            value={absences.days.length > 0 ? formatNumber(absences.absent_count) : MISSING_VALUE}
          />
        </MetricRow>
        <SegmentedTabs
          options={ABSENCE_GROUPINGS.map((value) => ({
            value,
            label: t(`analysis.absences.${value}`),
          }))}
          value={grouping}
          onChange={setGrouping}
        />
      </View>
    );
  }

  return (
    <StackScreen
      title={t('analysis.absences.title')}
      subtitle={formatSyncSubtitle(query.dataUpdatedAt, query.data?.class_name)}
    >
      <PeriodTabs selection={selection} onChange={setSelection} />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(absences) => (
          <ClassAbsenceList
            absences={absences}
            grouping={grouping}
            header={renderHeader(absences)}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
