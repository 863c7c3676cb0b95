import { i18n } from '@/i18n';
import type { ExcuseSummary, PupilAbsence } from '@/services/api/generated';

import { getExcuseDisplayState } from './excuses';

export interface AbsenceDay {
  date: string;
  /** The absent and late records, in timetable order. */
  lessons: PupilAbsence[];
  recordCount: number;
  absentCount: number;
  unexcusedCount: number;
  /** The excuses of any of the lessons, without those that an admin added and undid. */
  excuses: ExcuseSummary[];
}

export function getLessonStatus({ status, excused }: PupilAbsence): 'late' | 'excused' | 'absent' {
  if (status === 'late') return 'late';
  return excused ? 'excused' : 'absent';
}

export function isUnexcusedAbsence(lesson: PupilAbsence): boolean {
  return getLessonStatus(lesson) === 'absent';
}

function buildAbsenceDay(date: string, lessons: PupilAbsence[]): AbsenceDay {
  const excuses = lessons
    .flatMap((lesson) => lesson.excuses)
    .filter((excuse) => getExcuseDisplayState(excuse) !== 'undone');
  return {
    date,
    lessons,
    recordCount: Math.max(...lessons.map((lesson) => lesson.day_record_count)),
    absentCount: lessons.filter(({ status }) => status === 'absent').length,
    unexcusedCount: lessons.filter(isUnexcusedAbsence).length,
    excuses: [...new Map(excuses.map((excuse) => [excuse.id, excuse])).values()],
  };
}

/** absences is newest first, and so is the result. */
export function groupAbsencesByDay(absences: PupilAbsence[]): AbsenceDay[] {
  const lessonsByDate = new Map<string, PupilAbsence[]>();
  for (const absence of absences) {
    lessonsByDate.set(absence.date, [absence, ...(lessonsByDate.get(absence.date) ?? [])]);
  }
  return [...lessonsByDate].map(([date, lessons]) => buildAbsenceDay(date, lessons));
}

export function describeAbsenceDay(day: AbsenceDay, today: string): string {
  const { date, lessons, absentCount, recordCount } = day;
  if (absentCount === 0) return i18n.t('history.lateLessons', { count: lessons.length });
  if (absentCount < recordCount) {
    return i18n.t('history.partOfDay', { count: absentCount, total: recordCount });
  }
  // The pupil can still attend today's later lessons.
  return date < today && absentCount > 1
    ? i18n.t('history.allDay', { lessonCount: absentCount })
    : i18n.t('history.allRecordedLessons', { count: absentCount });
}
