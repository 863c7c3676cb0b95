import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RateRing, RiskBadge, Text } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { i18n } from '@/i18n';
import type { Pupil, PupilAttendanceSummary } from '@/services/api/generated';
import { formatNumber, formatPercentage } from '@/utils/formatting/numbers';

const RING_COLORS = { none: 'primary', watch: 'warning', high: 'danger' } as const;

function listRiskReasons(pupil: Pupil, summary: PupilAttendanceSummary): string[] {
  const reasons: string[] = [];
  const dayCount = summary.consecutive_absent_day_count;
  if (dayCount > 1) {
    reasons.push(i18n.t(`history.riskReason.consecutiveDays.${pupil.gender}`, { dayCount }));
  } else if (summary.open_alert_kinds.includes('repeated_absence')) {
    reasons.push(i18n.t('history.riskReason.repeatedAbsence'));
  }
  if (pupil.risk === 'high') {
    const threshold = formatPercentage(summary.high_risk_rate_pct);
    reasons.push(i18n.t('history.riskReason.highRiskRate', { threshold }));
  } else if (summary.open_alert_kinds.includes('low_rate')) {
    reasons.push(i18n.t('history.riskReason.lowRate'));
  }
  return reasons;
}

function describeTermAttendance(summary: PupilAttendanceSummary): string {
  if (summary.term_record_count === 0) return i18n.t('history.noRecords');
  if (summary.term_absent_count === 0) return i18n.t('history.noMissedLessons');
  return i18n.t('history.missedLessons', {
    count: summary.term_absent_count,
    total: formatNumber(summary.term_record_count),
  });
}

interface PupilOverviewProps {
  pupil: Pupil;
  /** Undefined until it has loaded. */
  summary: PupilAttendanceSummary | undefined;
}

/** The term rate, and for staff the risk level with its reasons. */
export function PupilOverview({ pupil, summary }: PupilOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { can } = usePermissions();
  // A parent who is also on the staff receives the risk level.
  const risk = can('viewRisk') ? (pupil.risk ?? 'none') : 'none';
  return (
    <View className="flex-row items-center gap-4">
      <RateRing
        label={t('history.termRate')}
        rate={pupil.attendance_rate}
        color={RING_COLORS[risk]}
        size={80}
      />
      <View className="flex-1 items-start gap-1">
        {risk === 'none' ? (
          <Text variant="row">{t('history.termRate')}</Text>
        ) : (
          <RiskBadge risk={risk} />
        )}
        {summary && (
          <Text variant="secondary" color={risk === 'none' ? 'muted' : 'foreground'}>
            {risk === 'none'
              ? describeTermAttendance(summary)
              : listRiskReasons(pupil, summary).join('\n')}
          </Text>
        )}
      </View>
    </View>
  );
}
