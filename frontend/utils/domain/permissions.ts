/** What the app offers to each role. The server checks every request again. */

import type { Role } from '@/services/api/generated';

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

  takeRoll: ['admin', 'teacher'],
  /** Of every lesson and past date. Without it, only of the member's own recent lessons. */
  takeAnyRoll: ['admin'],
  viewRollHistory: ['admin'],

  excuseAbsence: ['admin'],
  explainAbsence: ['parent'],

  manageAlerts: ['admin'],
  receiveAlerts: ['admin', 'parent'],
  receiveSms: ['parent'],

  compareSchools: ['official'],
} satisfies Record<string, Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

/** A role that this version does not know has no permission. */
export function hasPermission({ role }: { role: Role }, permission: Permission): boolean {
  const roles: Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}
