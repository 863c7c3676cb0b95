/** What the app offers to each role. The server checks every request again. */

import type { Role } from '@/services/api/generated';

/** A supervisor is a teacher, and holds the permission only for the classes that they supervise. */
type Holder = Role | 'supervisor';

const ROLES_BY_PERMISSION = {
  manageSchool: ['admin'],
  manageCalendar: ['admin'],
  manageMembers: ['admin'],

  manageClasses: ['admin'],
  managePupils: ['admin'],
  viewAllClasses: ['admin', 'official'],
  viewChildren: ['parent'],
  viewRisk: ['admin', 'teacher', 'official'],
  sharePupilLink: ['admin', 'teacher', 'official'],

  editTimetable: ['admin'],
  teachLessons: ['teacher'],
  superviseClass: ['supervisor'],

  takeRoll: ['admin', 'teacher'],
  /** Of every teacher's lessons with a class. */
  takeClassRolls: ['admin', 'supervisor'],
  /** Of every lesson and past date. Without it, only of recent lessons. */
  takeAnyRoll: ['admin'],

  excuseAbsence: ['admin', 'supervisor'],
  explainAbsence: ['parent'],

  manageAlerts: ['admin'],
  workOnCases: ['admin', 'supervisor'],
  reportConcern: ['teacher'],
  receiveAlerts: ['admin', 'supervisor', 'parent'],
  openAlertsTab: ['admin', 'parent'],
  receiveSms: ['parent'],

  exchangeMessages: ['admin', 'teacher', 'parent'],
  sendAnnouncements: ['admin', 'teacher'],
  /** To any class or to staff, also by SMS. Without it, only to own classes, in the app. */
  announceToSchool: ['admin'],
  viewSmsUsage: ['admin'],

  compareSchools: ['official'],
} satisfies Record<string, Holder[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/**
 * A role that this version does not know has no permission. Without classId, a supervisor holds
 * what they hold for any of their classes.
 */
export function hasPermission(
  { role, supervised_class_ids = [] }: { role: Role; supervised_class_ids?: string[] },
  permission: Permission,
  classId?: string,
): boolean {
  const holders: Holder[] = ROLES_BY_PERMISSION[permission];
  const isSupervisor = supervised_class_ids.some((id) => classId === undefined || id === classId);
  return holders.includes(role) || (isSupervisor && holders.includes('supervisor'));
}
