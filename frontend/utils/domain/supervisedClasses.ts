/** The rolls of a supervisor's classes, derived from the offline records. */

import {
  buildTeacherHome,
  type HomeSources,
  listHomeLessons,
  type TeacherHome,
} from './teacherHome';

export interface SupervisedClass extends TeacherHome {
  id: string;
  name: string;
  /** The missing rolls that the supervisor can still take, today's included. */
  missingCount: number;
}

function buildSupervisedClass(
  sources: HomeSources,
  id: string,
  name: string,
  date: string,
): SupervisedClass {
  const { schedule, savedRolls, now } = sources;
  const slots = (schedule.supervised_slots ?? []).filter(({ class_id }) => class_id === id);
  const classSources = {
    ...sources,
    schedule: { ...schedule, slots, substitutions: [], replacements: [] },
    savedRolls: savedRolls.filter(({ class_id }) => class_id === id),
  };
  const home = buildTeacherHome(classSources, date);
  const missingTodayCount = listHomeLessons(classSources, now.date).filter(
    ({ isMissing }) => isMissing,
  ).length;
  return { ...home, id, name, missingCount: home.missingLessons.length + missingTodayCount };
}

/** A class that has no timetable has no roll, and is omitted. */
export function listSupervisedClasses(sources: HomeSources, date: string): SupervisedClass[] {
  const slots = sources.schedule.supervised_slots ?? [];
  return [...new Map(slots.map(({ class_id, class_name }) => [class_id, class_name]))].map(
    ([id, name]) => buildSupervisedClass(sources, id, name, date),
  );
}
