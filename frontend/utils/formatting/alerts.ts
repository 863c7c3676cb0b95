import { i18n } from '@/i18n';
import type { Alert } from '@/services/api/generated';
import { getCurrentAbsences } from '@/utils/domain/alerts';

import { formatRate } from './numbers';

export function formatDayCount(count: number): string {
  return i18n.t('alerts.dayCount', { count });
}

export function describeCurrentAttendance(alert: Alert): string {
  const { term_rate, window_days } = alert.current_attendance;
  if (alert.kind === 'low_rate') {
    return term_rate === null
      ? i18n.t('alerts.cause.noCurrentRate')
      : i18n.t('alerts.cause.currentRate', { rate: formatRate(term_rate) });
  }
  const { unit, count } = getCurrentAbsences(alert);
  const window = formatDayCount(window_days);
  return count === 0
    ? i18n.t('alerts.cause.noAbsence', { window })
    : i18n.t(`alerts.cause.${unit}`, { count, window });
}

/** The figures of the date on which the alert opened. */
export function describeAlertCause(alert: Alert): string {
  return alert.kind === 'low_rate'
    ? i18n.t('alerts.cause.lowRate', { rate: formatRate(alert.attendance_rate) })
    : i18n.t(`alerts.cause.${alert.count_unit}`, {
        count: alert.absence_count,
        window: formatDayCount(alert.window_days),
      });
}
