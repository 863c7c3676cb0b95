import { ACTION_ICONS } from '@/components/cases/actionIcons';
import type { IconName, Tone } from '@/components/ui';
import { i18n } from '@/i18n';
import type { AlertDelivery, AlertDetail, AlertNote } from '@/services/api/generated';
import { describeAlertCause } from '@/utils/formatting/alerts';
import { describeCause, describePlannedStep } from '@/utils/formatting/cases';
import { joinDetails } from '@/utils/formatting/text';

const DELIVERY_STYLES = {
  sent: { icon: 'checkmark-done', tone: 'success' },
  pending: { icon: 'time', tone: 'warning' },
  not_sent: { icon: 'alert-circle', tone: 'danger' },
  cancelled: { icon: 'close-circle', tone: 'muted' },
} as const;

interface TimelineEvent {
  key: string;
  /** An ISO 8601 instant. */
  time: string;
  icon: IconName;
  tone: Tone;
  title: string;
  author?: string | null;
  details?: string;
  text?: string | null;
}

function buildNoteEvent(note: AlertNote): TimelineEvent {
  const { action, cause, next_follow_up_date: nextDate } = note;
  return {
    key: note.id,
    time: note.created_at,
    icon: action ? ACTION_ICONS[action] : 'document-text',
    tone: 'accent',
    title: i18n.t(action ? `alerts.note.actions.${action}` : 'alerts.note.title'),
    author: note.author_name ?? i18n.t('common.formerMember'),
    details: joinDetails(cause && describeCause(cause), nextDate && describePlannedStep(nextDate)),
    text: note.text,
  };
}

export function describeDelivery(
  delivery: Pick<
    AlertDelivery,
    'recipient_name' | 'state' | 'channel' | 'attempt_count' | 'not_sent_reason'
  >,
): Pick<TimelineEvent, 'icon' | 'tone' | 'title' | 'details'> {
  const { state, channel, not_sent_reason: reason } = delivery;
  const name = delivery.recipient_name ?? i18n.t('alerts.timeline.theParent');
  const isRetrying = state === 'pending' && delivery.attempt_count > 0;
  return {
    ...DELIVERY_STYLES[state],
    title: i18n.t(`alerts.timeline.delivery.${state === 'sent' ? (channel ?? 'sms') : state}`, {
      name,
    }),
    details: joinDetails(
      reason && i18n.t(`alerts.timeline.notSentReason.${reason}`),
      isRetrying && i18n.t('alerts.timeline.retrying'),
    ),
  };
}

function buildDeliveryEvent(delivery: AlertDelivery): TimelineEvent {
  const time = delivery.sent_at ?? delivery.created_at;
  return { key: delivery.id, time, ...describeDelivery(delivery) };
}

function listFamilyMessageEvents({ deliveries, created_at }: AlertDetail): TimelineEvent[] {
  if (deliveries === null) return [];
  const parentDeliveries = deliveries.filter(({ recipient_role }) => recipient_role === 'parent');
  if (parentDeliveries.length > 0) return parentDeliveries.map(buildDeliveryEvent);
  return [
    {
      key: 'no-parent',
      time: created_at,
      icon: 'alert-circle',
      tone: 'warning',
      title: i18n.t('alerts.timeline.noParentTitle'),
      details: i18n.t('alerts.timeline.noParentReason'),
    },
  ];
}

/** Newest first. Events with the same time keep the order in which they can happen. */
export function listTimelineEvents(alert: AlertDetail): TimelineEvent[] {
  const events: TimelineEvent[] = [
    {
      key: 'opened',
      time: alert.created_at,
      icon: 'notifications',
      tone: 'danger',
      title: i18n.t('alerts.timeline.opened'),
      details: describeAlertCause(alert),
    },
    ...listFamilyMessageEvents(alert),
    ...(alert.notes ?? []).map(buildNoteEvent),
  ];
  if (alert.acknowledged_at) {
    events.push({
      key: 'acknowledged',
      time: alert.acknowledged_at,
      icon: 'eye',
      tone: 'accent',
      title: i18n.t('alerts.timeline.acknowledged'),
    });
  }
  if (alert.resolved_at && alert.resolution_reason) {
    events.push({
      key: 'resolved',
      time: alert.resolved_at,
      icon: 'checkmark-circle',
      tone: 'success',
      title: i18n.t(`alerts.timeline.resolved.${alert.resolution_reason}`),
      author: alert.resolved_by_name,
    });
  }
  return events.sort((first, second) => Date.parse(first.time) - Date.parse(second.time)).reverse();
}
