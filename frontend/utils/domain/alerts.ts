/** Alerts in the reader's words. */

import { i18n } from '@/i18n';
import type { Alert, AlertCountUnit } from '@/services/api/generated';
import { formatRate } from '@/utils/formatting/numbers';

export function formatDayCount(count: number): string {
  return i18n.t('alerts.dayCount', { count });
}

/** The alerts of one card, newest first. */
export type AlertGroup = [Alert, ...Alert[]];

/** A pupil's unresolved alerts share a group. A resolved alert has its own. */
export function groupAlerts(alerts: Alert[]): AlertGroup[] {
  const groups = new Map<string, AlertGroup>();
  for (const alert of alerts) {
    const key = alert.state === 'resolved' ? alert.id : alert.pupil_id;
    const group = groups.get(key);
    groups.set(key, group ? [...group, alert] : [alert]);
  }
  return [...groups.values()];
}

/** Counts lessons while they add up to no day, so that unexcused absences never read as none. */
export function getCurrentAbsences(alert: Alert): { unit: AlertCountUnit; count: number } {
  const { count_unit, unexcused_count, unexcused_lesson_count } = alert.current_attendance;
  return unexcused_count > 0
    ? { unit: count_unit, count: unexcused_count }
    : { unit: 'lesson', count: unexcused_lesson_count };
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
