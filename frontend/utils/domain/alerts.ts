/** Alerts and follow-up reasons in the reader's words. */

import { i18n } from '@/i18n';
import type { Alert, FollowUpPriority, Gender, School } from '@/services/api/generated';
import { formatNumber, formatPercentage, formatRate } from '@/utils/formatting/numbers';

/** The server sends notes to the school's admins only, who alone may act on an alert. */
export function canActOnAlert(alert: Alert): boolean {
  return alert.notes !== null;
}

export function formatDayCount(count: number): string {
  return i18n.t('alerts.dayCount', { count });
}

export function describeAlertCause(alert: Alert): string {
  return alert.kind === 'low_rate'
    ? i18n.t('alerts.cause.lowRate', { rate: formatRate(alert.attendance_rate) })
    : i18n.t(`alerts.cause.${alert.count_unit}`, {
        count: alert.absence_count,
        window: formatDayCount(alert.window_days),
      });
}

export function describePriorityReason(
  reason: FollowUpPriority['reasons'][number],
  gender: Gender,
): string {
  switch (reason.code) {
    case 'consecutive_absence':
      return i18n.t(`alerts.priority.consecutiveAbsence.${gender}`, {
        days: formatDayCount(reason.day_count),
      });
    case 'low_window_rate':
      return i18n.t('alerts.priority.lowWindowRate', {
        rate: formatRate(reason.rate),
        window: formatDayCount(reason.window_days),
      });
    case 'rate_drop':
      return i18n.t('alerts.priority.rateDrop', {
        points: formatNumber(Math.round(reason.points)),
      });
    case 'over_age':
      return i18n.t('alerts.priority.overAge', { yearCount: reason.year_count });
  }
}

export function describeEmptyPriorityList(school: School): string {
  return i18n.t('alerts.priority.emptyMessage', {
    rate: formatPercentage(school.risk_rate_pct),
    window: formatDayCount(school.alert_window_days),
  });
}
