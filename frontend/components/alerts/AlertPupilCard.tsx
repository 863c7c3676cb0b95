import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Metric, MetricRow } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { AlertDetail } from '@/services/api/generated';
import { formatDayCount } from '@/utils/formatting/alerts';
import { formatNumber, formatRate } from '@/utils/formatting/numbers';

import { ParentContactButtons } from './ParentContactButtons';
import { PupilHeading } from './PupilHeading';

export function AlertPupilCard({ alert }: { alert: AlertDetail }): ReactElement {
  const { t } = useTranslation();
  const school = useSchool(alert.school_id);
  const { pupil, pupil_age, consecutive_absent_day_count: dayCount } = alert;
  const ageLabels = pupil_age === null ? [] : [t('pupils.age', { age: pupil_age })];

  return (
    <Card className="gap-4">
      <PupilHeading pupil={pupil} details={[t(`common.gender.${pupil.gender}`), ...ageLabels]} />
      <MetricRow>
        <Metric
          value={formatNumber(dayCount)}
          label={t('alerts.detail.consecutiveDays', { count: dayCount })}
          color={dayCount > 0 ? 'danger' : 'foreground'}
        />
        <Metric
          value={formatNumber(alert.window_absent_count)}
          label={t('alerts.detail.windowAbsences', {
            count: alert.window_absent_count,
            window: formatDayCount(school.alert_window_days),
          })}
        />
        <Metric value={formatRate(alert.term_rate)} label={t('alerts.detail.termRate')} />
      </MetricRow>
      {alert.parent_contacts && (
        <ParentContactButtons
          schoolId={alert.school_id}
          pupil={pupil}
          contacts={alert.parent_contacts}
        />
      )}
    </Card>
  );
}
