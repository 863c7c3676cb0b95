/** Arranges data through the HTTP API. Each test has a school of its own. */

import { randomUUID } from 'node:crypto';

import { type ApiUser, signInUser } from './api';
import type { Server } from './server';

const FIRST_NAMES = ['Aïssatou', 'Ibrahima', 'Khady', 'Moussa', 'Fatou', 'Ousmane'];
const LAST_NAMES =
  'Ba Camara Cissé Diallo Diop Fall Faye Gueye Kane Mbaye Ndiaye Niang Sall Sarr Seck Sow Sy Thiam Touré Wade'.split(
    ' ',
  );

export async function createSchool(server: Server, overrides = {}) {
  const admin = await signInUser(server);
  const school = await admin.post('/schools', {
    name: 'Collège Baobab',
    country: 'SN',
    city: 'Thiès',
    term_start: '2027-01-04',
    term_end: '2027-03-27',
    display_name: 'Abdou Sarr',
    ...overrides,
  });
  return { admin, school };
}

/** Without existingUser, a new account redeems the invite. */
export async function inviteMember(
  admin: ApiUser,
  school,
  role: string,
  displayName: string,
  existingUser?: ApiUser,
) {
  const { code } = await admin.post('/invites', { school_id: school.id, role });
  const user = existingUser ?? (await signInUser(admin.server));
  const member = await user.post('/invites/redeem', { code, display_name: displayName });
  return { user, member };
}

export function createClass(admin: ApiUser, school, overrides = {}) {
  const values = { school_id: school.id, name: '6e A', level: '6e', year: 2026 };
  return admin.post('/classes', { ...values, ...overrides });
}

export function createPupil(admin: ApiUser, classGroup, overrides = {}) {
  const values = {
    first_name: 'Fatou',
    last_name: 'Diallo',
    gender: 'F',
    birth_date: '2014-04-03',
  };
  return admin.post('/pupils', { class_id: classGroup.id, ...values, ...overrides });
}

/** Distinct names for an index under 120, alternately girls and boys. */
export function buildPupilIdentity(index: number) {
  return {
    first_name: FIRST_NAMES[index % FIRST_NAMES.length],
    last_name: LAST_NAMES[Math.floor(index / FIRST_NAMES.length)],
    gender: index % 2 === 0 ? 'F' : 'M',
  };
}

export async function createPupils(admin: ApiUser, classGroup, pupilCount: number) {
  const pupils = [];
  for (let index = 0; index < pupilCount; index += 1) {
    pupils.push(await createPupil(admin, classGroup, buildPupilIdentity(index)));
  }
  return pupils;
}

/** By default, the lesson that is in progress at NOW. */
export function createSlot(admin: ApiUser, classGroup, teacherMember, overrides = {}) {
  return admin.post('/slots', {
    class_id: classGroup.id,
    teacher_member_id: teacherMember.id,
    subject: 'Mathematics',
    weekday: 4,
    start: '10:00',
    end: '11:00',
    ...overrides,
  });
}

export function buildRollPayload(slot, date: string, pupils, absentPupils = []) {
  const records = pupils.map((pupil) => ({
    pupil_id: pupil.id,
    status: absentPupils.includes(pupil) ? 'absent' : 'present',
  }));
  return { client_id: randomUUID(), slot_id: slot.id, date, records };
}

/** A school with an admin, a teacher, a class and the teacher's slot. */
export async function createStaffedSchool(server: Server, pupilCount: number) {
  const { admin, school } = await createSchool(server);
  const { user: teacher, member: teacherMember } = await inviteMember(
    admin,
    school,
    'teacher',
    'Mariama Ndiaye',
  );
  const classGroup = await createClass(admin, school);
  const pupils = await createPupils(admin, classGroup, pupilCount);
  const slot = await createSlot(admin, classGroup, teacherMember);
  return { admin, school, teacher, teacherMember, classGroup, pupils, slot };
}
