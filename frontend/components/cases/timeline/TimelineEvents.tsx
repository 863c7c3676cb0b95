import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeDelivery } from '@/components/alerts/timelineEvents';
import { Icon, type IconName, Text, TimelineItem, type Tone, Touchable } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import type { PupilTimeline } from '@/services/api/generated';
import { describeWithdrawal } from '@/utils/formatting/cases';
import { formatInstant, formatInstantDate } from '@/utils/formatting/dates';
import { joinDetails } from '@/utils/formatting/text';

import { NoteItem } from '../notes/NoteItem';

type TimelineEvent = PupilTimeline['events'][number];

interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  details?: string | null;
}

/** Undefined for a kind that only a newer server knows. */
function describeEvent(event: TimelineEvent): EventDescription | undefined {
  const { t } = i18n;
  switch (event.kind) {
    case 'alert': {
      const details = t(`alerts.kind.${event.alert_kind}`);
      const reason = event.resolution_reason;
      return reason
        ? {
            icon: 'checkmark-circle',
            tone: 'muted',
            title: t(`alerts.timeline.resolved.${reason}`),
            details,
          }
        : { icon: 'notifications', tone: 'warning', title: t('alerts.timeline.opened'), details };
    }
    case 'case_opened': {
      const details = t(`cases.triggers.${event.trigger}`);
      return { icon: 'flag', tone: 'danger', title: t('cases.timeline.caseOpened'), details };
    }
    case 'case_closed': {
      const details = t(`cases.outcomes.${event.outcome}`);
      const tone = event.outcome === 'returned' ? 'success' : 'muted';
      return { icon: 'flag', tone, title: t('cases.timeline.caseClosed'), details };
    }
    case 'notification': {
      const delivery = describeDelivery(event);
      const kind = t(event.is_reminder ? 'cases.timeline.reminder' : 'cases.timeline.alertMessage');
      const report = event.is_delivered && t('messages.delivery.delivered');
      return { ...delivery, details: joinDetails(kind, report, delivery.details) };
    }
    case 'message': {
      const name = event.author_name;
      if (!event.is_reply) {
        return { icon: 'send', tone: 'accent', title: t('messages.timeline.sent'), details: name };
      }
      const title = name
        ? t('messages.timeline.reply', { name })
        : t('messages.timeline.familyReply');
      return { icon: 'chatbubble', tone: 'info', title };
    }
    case 'withdrawal': {
      const { reason } = event.withdrawal;
      const title =
        reason === 'leave'
          ? describeWithdrawal(event.withdrawal)
          : t(`pupils.exitReasons.${reason}`);
      return { icon: 'exit', tone: 'warning', title };
    }
    case 'return':
      return { icon: 'enter', tone: 'success', title: t('cases.outcomes.returned') };
    default:
      return undefined;
  }
}

interface EventItemProps {
  event: TimelineEvent;
  schoolId: string;
}

function EventItem({ event, schoolId }: EventItemProps): ReactElement | null {
  const navigation = useNavigation();
  const { timezone } = useSchool(schoolId);
  if (event.kind === 'note') return <NoteItem note={event.note} schoolId={schoolId} />;
  const description = describeEvent(event);
  if (!description) return null;

  const hasTime = event.kind !== 'withdrawal' && event.kind !== 'return';
  const time = hasTime
    ? formatInstant(event.occurred_at, timezone)
    : formatInstantDate(event.occurred_at, timezone, 'full');
  const { details, ...itemProps } = description;
  const captions = [joinDetails(time, details)];
  if (event.kind !== 'alert' && event.kind !== 'message') {
    return <TimelineItem {...itemProps} captions={captions} />;
  }

  return (
    <Touchable
      className="min-h-12 justify-center"
      onPress={() =>
        event.kind === 'alert'
          ? navigation.navigate('AlertDetail', { alertId: event.alert_id }, { pop: true })
          : navigation.navigate('Conversation', { conversationId: event.conversation_id })
      }
    >
      <TimelineItem
        {...itemProps}
        captions={captions}
        trailing={<Icon name="chevron-forward" color="muted" size={18} />}
      />
    </Touchable>
  );
}

export function TimelineEvents({ timeline }: { timeline: PupilTimeline }): ReactElement {
  const { t } = useTranslation();
  const { events, pupil } = timeline;
  if (events.length === 0) return <Text color="muted">{t('cases.timeline.empty')}</Text>;
  return (
    <View role="list" className="gap-3">
      {events.map((event, index) => (
        <View key={event.kind === 'note' ? event.note.id : index} role="listitem">
          <EventItem event={event} schoolId={pupil.school_id} />
        </View>
      ))}
    </View>
  );
}
