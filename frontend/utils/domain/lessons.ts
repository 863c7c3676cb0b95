/** The dates on which a slot has a lesson, derived on the phone so that it works offline. */

import type { Closure, OpenDateRange, TimetableSlot } from '@/services/api/generated';

import { addDays, getWeekday, isBetween } from './dates';

type SlotDates = Pick<
  TimetableSlot,
  'class_id' | 'weekday' | 'valid_from' | 'valid_until' | 'suspensions'
>;

/** The term or closure that holds date. A closure of some classes holds it only for their ids. */
export function findCalendarPeriod(
  periods: Closure[],
  date: string,
  classId = '',
): Closure | undefined {
  return periods.find(
    ({ start_date, end_date, class_ids }) =>
      isBetween(date, start_date, end_date) && (class_ids?.includes(classId) ?? true),
  );
}

/** The period that holds date, if the school marks registers then instead of the slot's lessons. */
export function findSuspension(
  { suspensions }: SlotDates,
  date: string,
): OpenDateRange | undefined {
  return suspensions?.find(({ start_date, end_date }) => isBetween(date, start_date, end_date));
}

/** Whether the server accepts a roll for date once that date has come. */
export function acceptsRollOn(slot: SlotDates, date: string, closures: Closure[]): boolean {
  return (
    getWeekday(date) === slot.weekday &&
    isBetween(date, slot.valid_from, slot.valid_until) &&
    !findCalendarPeriod(closures, date, slot.class_id) &&
    !findSuspension(slot, date)
  );
}

/** Like acceptsRollOn, but false for the lesson that the slot's deletion cancelled. */
export function hasLessonOn(slot: TimetableSlot, date: string, closures: Closure[]): boolean {
  return date !== slot.cancelled_date && acceptsRollOn(slot, date, closures);
}

/** The latest date, on or before date, for which the slot accepts a roll. */
export function findLatestLessonDate(
  slot: SlotDates,
  date: string,
  closures: Closure[],
): string | undefined {
  const lastDate = slot.valid_until && slot.valid_until < date ? slot.valid_until : date;
  const candidate = addDays(lastDate, -((getWeekday(lastDate) - slot.weekday + 7) % 7));
  const period =
    findCalendarPeriod(closures, candidate, slot.class_id) ?? findSuspension(slot, candidate);
  if (period?.start_date)
    return findLatestLessonDate(slot, addDays(period.start_date, -1), closures);
  return acceptsRollOn(slot, candidate, closures) ? candidate : undefined;
}

/** The first date, on or after date, that falls on weekday. */
export function getNextOccurrence(weekday: number, date: string): string {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** The slot's lesson dates from startDate to endDate, both inclusive. */
export function listLessonDates(
  slot: TimetableSlot,
  startDate: string,
  endDate: string,
  closures: Closure[],
): string[] {
  const dates = [];
  const firstDate = getNextOccurrence(slot.weekday, startDate);
  for (let date = firstDate; date <= endDate; date = addDays(date, 7)) {
    if (hasLessonOn(slot, date, closures)) dates.push(date);
  }
  return dates;
}
