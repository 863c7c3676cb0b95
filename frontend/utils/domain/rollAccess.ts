/** The server's checks, repeated so that a refusal shows before the first tap, offline too. */

import { i18n } from '@/i18n';
import type { Closure } from '@/services/api/generated';

import { getWeekday } from './dates';
import { acceptsRollOn, findCalendarPeriod, findSuspension } from './lessons';
import type { Lesson } from './rolls';

/** Why no member can take the lesson's roll, or undefined when its date is valid. */
export function getDateRefusalMessage(
  { slot, date }: Lesson,
  today: string,
  closures: Closure[],
): string | undefined {
  const closure = findCalendarPeriod(closures, date, slot.class_id);
  if (findSuspension(slot, date)) return i18n.t('errors.roll_mode_mismatch');
  if (date > today) return i18n.t('errors.roll_date_future');
  if (getWeekday(date) !== slot.weekday) return i18n.t('errors.roll_weekday_mismatch');
  if (!acceptsRollOn(slot, date, [])) return i18n.t('errors.roll_slot_inactive');
  return closure && i18n.t('errors.roll_date_closed', { closure_name: closure.name });
}
