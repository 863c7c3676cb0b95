import type { Alert, AlertCountUnit } from '@/services/api/generated';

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
