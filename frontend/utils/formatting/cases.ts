/** Cases, their reasons and their next steps in the reader's words. */

import { i18n } from '@/i18n';
import type {
  AbsenceCause,
  CaseCounts,
  FollowUpAction,
  FollowUpGroup,
  FollowUpPriority,
  NextStep,
  School,
  Withdrawal,
} from '@/services/api/generated';
import { formatDayCount } from '@/utils/formatting/alerts';
import { formatDate } from '@/utils/formatting/dates';
import { formatLeave } from '@/utils/formatting/leave';
import { formatNumber, formatPercentage, formatRate } from '@/utils/formatting/numbers';
import { joinDetails } from '@/utils/formatting/text';

type Reason = FollowUpPriority['reasons'][number];

export function describeWithdrawal({ date, reason, expected_return_date }: Withdrawal): string {
  return expected_return_date
    ? formatLeave(expected_return_date)
    : joinDetails(i18n.t(`pupils.exitReasons.${reason}`), formatDate(date, 'full'));
}

export function describeRecentDays(
  code: 'missed_days' | 'partial_days' | 'excused_days',
  count: number,
): string {
  return i18n.t(`cases.reasons.${code}`, { count, total: formatNumber(count) });
}

function describeReason(reason: Reason, { pupil, last_attended_date }: FollowUpPriority): string {
  switch (reason.code) {
    case 'withdrawal':
      return describeWithdrawal(reason.withdrawal);
    case 'open_case':
      return i18n.t(`cases.triggers.${reason.trigger}`);
    case 'consecutive_absence':
      return last_attended_date
        ? i18n.t(`cases.reasons.notSeenSince.${pupil.gender}`, {
            date: formatDate(last_attended_date, 'long'),
          })
        : i18n.t(`cases.reasons.consecutive_absence.${pupil.gender}`, {
            days: formatDayCount(reason.day_count),
          });
    case 'missed_days':
    case 'partial_days':
    case 'excused_days':
      return describeRecentDays(reason.code, reason.day_count);
    case 'low_window_rate':
      return i18n.t('cases.reasons.low_window_rate', {
        rate: formatRate(reason.rate),
        window: formatDayCount(reason.window_days),
      });
    case 'rate_drop':
      return i18n.t('cases.reasons.rate_drop', { points: formatNumber(Math.round(reason.points)) });
    case 'over_age':
      return i18n.t('cases.reasons.over_age', { yearCount: reason.year_count });
  }
}

/** The main reason comes first. A reason that only a newer server knows is left out. */
export function describeReasons(item: FollowUpPriority): string[] {
  return item.reasons.map((reason) => describeReason(reason, item)).filter(Boolean);
}

function getStepName(action: FollowUpAction | null): string {
  return i18n.t(action ? `alerts.note.actions.${action}` : 'cases.nextStep.title');
}

export function describeNextStep({ date, action, is_due }: NextStep, today: string): string {
  const values = { action: getStepName(action), date: formatDate(date, 'short') };
  if (!is_due) return i18n.t('cases.nextStep.planned', values);
  return i18n.t(date === today ? 'cases.nextStep.dueToday' : 'cases.nextStep.overdue', values);
}

/** A step as its note planned it, whether or not it is still pending. */
export function describePlannedStep(date: string, action?: FollowUpAction | null): string {
  return joinDetails(
    i18n.t('alerts.status.planned', { date: formatDate(date, 'short') }),
    action && getStepName(action),
  );
}

export function describeCause(cause: AbsenceCause): string {
  const name = i18n.t(`alerts.note.causes.${cause}`).toLowerCase();
  return i18n.t('alerts.timeline.cause', { cause: name });
}

export function describeCaseCounts({ open_count, due_count }: CaseCounts): string {
  return joinDetails(
    i18n.t('cases.list.openCount', { count: open_count }),
    due_count > 0 && i18n.t('cases.list.dueCount', { total: due_count }),
  );
}

export function describeEmptyGroup(group: FollowUpGroup, school: School): string {
  return i18n.t(`cases.list.empty.${group}.message`, {
    rate: formatPercentage(school.risk_rate_pct),
    window: formatDayCount(school.alert_window_days),
  });
}
