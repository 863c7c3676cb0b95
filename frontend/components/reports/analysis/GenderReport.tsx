import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Metric,
  MetricRow,
  QueryBoundary,
  ScreenScrollView,
  SkeletonBlock,
  Text,
} from '@/components/ui';
import type { GenderAnalysis, School } from '@/services/api/generated';
import { sumPupilCounts } from '@/utils/domain/reports';
import { formatGap } from '@/utils/formatting/numbers';
import { formatGenderRates } from '@/utils/formatting/reports';

import { ClassGapChart } from './ClassGapChart';
import { ClassGapTable } from './ClassGapTable';
import { EmptyPeriod, type PeriodControlProps, PeriodStepper, PeriodTabs } from './PeriodControls';
import { ReportSkeleton } from './ReportSkeleton';
import { TermReports } from './TermReports';

const SKELETON = (
  <ReportSkeleton>
    <SkeletonBlock className="h-72 rounded-card" />
    {[0, 1, 2].map((index) => (
      <SkeletonBlock key={index} className="h-11 rounded-button" />
    ))}
  </ReportSkeleton>
);

function GenderMetrics({ analysis }: { analysis: GenderAnalysis }): ReactElement {
  const { t } = useTranslation();
  const { classes, overall_rates: rates } = analysis;
  const rateLabels = formatGenderRates({ ...rates, ...sumPupilCounts(classes) });
  return (
    <MetricRow>
      <Metric label={t('common.genderPlural.F')} value={rateLabels.girls} color="girls" />
      <Metric label={t('common.genderPlural.M')} value={rateLabels.boys} color="info" />
      <Metric
        label={t(rates.is_flagged ? 'analysis.wideGap' : 'analysis.gapPoints')}
        value={formatGap(rates.gender_gap)}
        color={rates.is_flagged ? 'danger' : 'foreground'}
      />
    </MetricRow>
  );
}

interface GenderReportProps extends PeriodControlProps {
  school: School;
  query: UseQueryResult<GenderAnalysis, unknown>;
}

export function GenderReport({ school, query, ...periodProps }: GenderReportProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PeriodTabs {...periodProps} />
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(analysis) => (
          <ScreenScrollView>
            <PeriodStepper {...periodProps} report={analysis} />
            {analysis.classes.length > 0 && <GenderMetrics analysis={analysis} />}
            {analysis.overall_rates.attendance_rate === null ? (
              <EmptyPeriod {...periodProps} report={analysis} />
            ) : (
              <ClassGapChart
                classes={analysis.classes.filter(({ attendance_rate }) => attendance_rate !== null)}
                gapThreshold={school.gap_flag_pts}
              />
            )}
            {analysis.classes.length > 0 && (
              <>
                <ClassGapTable classes={analysis.classes} selection={periodProps.selection} />
                <Text variant="caption" className="mb-2 px-3">
                  {t('analysis.classes.note', { count: school.gap_flag_pts })}
                </Text>
                <TermReports
                  school={school}
                  date={analysis.end_date}
                  pupilCounts={sumPupilCounts(analysis.classes)}
                />
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </>
  );
}
