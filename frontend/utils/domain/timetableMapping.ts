import type { ImportedPeriod, TimetableMapping } from '@/services/api/generated';

import { formatMinutes, getDurationMinutes, parseMinutes } from './timetableGrid';

/** One of the file's hours, on each day that has it. An afternoon's hours are their own. */
export interface PeriodGroup {
  hour: string;
  isAfternoon: boolean;
  periods: ImportedPeriod[];
}

export interface PeriodTimes {
  start: string;
  end: string;
  /** Empty for every day. */
  day: string;
  /** The later hours follow without a break, each with the same duration. */
  shiftsLaterHours: boolean;
}

export function groupPeriods(periods: ImportedPeriod[]): PeriodGroup[] {
  const groups = new Map<string, PeriodGroup>();
  for (const period of periods) {
    const { hour, is_afternoon: isAfternoon } = period;
    const key = `${isAfternoon}:${hour}`;
    const group = groups.get(key) ?? { hour, isAfternoon, periods: [] };
    group.periods.push(period);
    groups.set(key, group);
  }
  return [...groups.values()];
}

export function listLaterGroups(groups: PeriodGroup[], group: PeriodGroup): PeriodGroup[] {
  const siblings = groups.filter(({ isAfternoon }) => isAfternoon === group.isAfternoon);
  return siblings.slice(siblings.findIndex(({ hour }) => hour === group.hour) + 1);
}

export function applyPeriodTimes(
  periods: ImportedPeriod[],
  group: PeriodGroup,
  times: PeriodTimes,
): ImportedPeriod[] {
  const laterGroups = times.shiftsLaterHours ? listLaterGroups(groupPeriods(periods), group) : [];
  const hours = [group, ...laterGroups].map(({ hour }) => hour);
  const duration = getDurationMinutes(times);
  return periods.map((period) => {
    const index = period.is_afternoon === group.isAfternoon ? hours.indexOf(period.hour) : -1;
    if (index < 0 || (times.day && times.day !== period.day)) return period;
    const start = parseMinutes(times.start) + index * duration;
    return { ...period, start: formatMinutes(start), end: formatMinutes(start + duration) };
  });
}

/** Whether a day or time is unknown, or a student set was read as a part of a class. */
export function needsMappingCheck({ periods, student_sets }: TimetableMapping): boolean {
  return (
    periods.some(({ weekday, start, end }) => !weekday || !start || !end) ||
    student_sets.some(({ group_name }) => group_name)
  );
}
