import { i18n } from '@/i18n';
import type { TimetableSlot } from '@/services/api/generated';
import { type Lesson, listPupilIds, type PupilStatuses } from '@/utils/domain/rolls';

import { formatDate, formatTimeRange, formatWeekday } from './dates';
import { capitalizeText, joinDetails } from './text';

type SlotSubject = Pick<TimetableSlot, 'subject' | 'group_name' | 'register_kind'>;

/** "Mathematics", "Physics (Group 1)" or "Morning register" */
export function formatSubject({ subject, group_name, register_kind }: SlotSubject): string {
  if (register_kind) return i18n.t(`registers.kind.${register_kind}`);
  const isDistinct = group_name && group_name.toLowerCase() !== subject.toLowerCase();
  return isDistinct ? `${subject} (${group_name})` : subject;
}

/** "6e A · Mathematics" */
export function formatLessonTitle(slot: SlotSubject & Pick<TimetableSlot, 'class_name'>): string {
  return joinDetails(slot.class_name, formatSubject(slot));
}

export function formatTeacherName(
  slot: Pick<TimetableSlot, 'teacher_member_id' | 'teacher_name'>,
): string {
  return (
    slot.teacher_name ??
    i18n.t(slot.teacher_member_id ? 'common.formerMember' : 'registers.noSupervisor')
  );
}

/** "Thursday · 10:00–11:00" */
export function formatSlotTime(slot: TimetableSlot): string {
  return joinDetails(formatWeekday(slot.weekday, 'long'), formatTimeRange(slot));
}

/** "Today, 25 Feb · 10:00–11:00" */
export function formatLessonTime({ slot, date }: Lesson, today: string): string {
  const day =
    date === today
      ? `${i18n.t('common.today')}, ${formatDate(date, 'dayMonth')}`
      : capitalizeText(formatDate(date, 'short'));
  return joinDetails(day, formatTimeRange(slot));
}

/** "3 absent · 1 late" */
export function formatStatusCounts(statuses: PupilStatuses): string {
  const absentCount = listPupilIds(statuses, 'absent').length;
  const lateCount = listPupilIds(statuses, 'late').length;
  const text = joinDetails(
    absentCount > 0 && i18n.t('rolls.absentCount', { count: absentCount }),
    lateCount > 0 && i18n.t('rolls.lateCount', { count: lateCount }),
  );
  return text || i18n.t('rolls.allPresent');
}

/** A code such as "4" or "B2" gets a prefix; a name such as "Library" or "Room 4" needs none. */
export function formatRoom(room: string): string {
  return /^[A-Z]?\d+[A-Z]?$/i.test(room) ? i18n.t('rolls.home.room', { room }) : room;
}
