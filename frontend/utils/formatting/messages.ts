import { i18n } from '@/i18n';
import type { Announcement, CalendarPeriod, School } from '@/services/api/generated';
import { addDays, getLocalDateTime, getWeekday } from '@/utils/domain/dates';
import type { Invitation, Parties } from '@/utils/domain/messages';

import { formatDate, formatWeekday } from './dates';
import { formatFullName } from './names';
import { joinDetails } from './text';

export function formatPupilName(row: {
  pupil_first_name: string;
  pupil_last_name: string;
}): string {
  return formatFullName({ first_name: row.pupil_first_name, last_name: row.pupil_last_name });
}

/** The name of the conversation's other side. */
export function formatCorrespondent(parties: Parties): string {
  if (parties.side === 'parent') return parties.teacher_name ?? i18n.t('messages.office');
  return parties.parent_name ?? i18n.t('messages.family', { name: formatPupilName(parties) });
}

/** The pupil and the class, without what formatCorrespondent already says. */
export function formatConversationSubject(parties: Parties): string {
  if (parties.side === 'parent') return joinDetails(parties.pupil_first_name, parties.class_name);
  return joinDetails(parties.parent_name !== null && formatPupilName(parties), parties.class_name);
}

/** The time for today, the weekday for the last week, else the date. */
export function formatMessageTime(instant: string, timeZone: string, today: string): string {
  const { date, time } = getLocalDateTime(instant, timeZone);
  if (date >= today) return time;
  return date > addDays(today, -7)
    ? formatWeekday(getWeekday(date), 'short')
    : formatDate(date, 'dayMonth');
}

export function formatAudience({ audience, class_names }: Announcement): string {
  return joinDetails(
    i18n.t(`announcements.audience.${audience}`),
    class_names.join(', ') || i18n.t('calendar.wholeSchool'),
  );
}

export function formatInvitation({ date, time, language }: Invitation, name: string): string {
  const values = { name, date: formatDate(date, 'long', language), time };
  return i18n.t('messages.invitation.body', { ...values, lng: language });
}

export function formatClosureAnnouncement(
  { name, start_date, end_date }: Pick<CalendarPeriod, 'name' | 'start_date' | 'end_date'>,
  { language }: School,
): string {
  return i18n.t(`announcements.closure.${start_date === end_date ? 'day' : 'range'}`, {
    name: name.trim(),
    startDate: formatDate(start_date, 'long', language),
    endDate: formatDate(end_date, 'long', language),
    lng: language,
  });
}

/** The accessibility label of the tab or button that opens Messages. */
export function formatMessagesLabel(count: number): string {
  return joinDetails(
    i18n.t('messages.title'),
    count > 0 && i18n.t('messages.unreadCount', { count }),
  );
}
