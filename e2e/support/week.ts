/** Schools with groups, combined classes, registers or a full day of lessons. */

import {
  createClass,
  createPupils,
  createSchool,
  createSlot,
  createStaffedSchool,
  inviteMember,
} from './factories';
import type { Server } from './server';

/** The teacher's lesson at NOW is for an empty group, beside a German group of the first 2 pupils. */
export async function createLanguageGroups(server: Server) {
  const setup = await createStaffedSchool(server, 8);
  const { admin, school, classGroup, pupils, slot } = setup;
  const createGroup = (name: string, members) =>
    admin.post('/pupil-groups', {
      class_id: classGroup.id,
      name,
      pupil_ids: members.map(({ id }) => id),
    });
  const spanishGroup = await createGroup('Spanish', []);
  const germanGroup = await createGroup('German', pupils.slice(0, 2));
  await admin.patch(`/slots/${slot.id}`, { subject: 'Spanish', group_id: spanishGroup.id });
  const { member } = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  await createSlot(admin, classGroup, member, { subject: 'German', group_id: germanGroup.id });
  return setup;
}

/** A class that has a supervisor and no timetable. */
export async function createRegisterSchool(server: Server) {
  const { admin, school } = await createSchool(server);
  const { user: supervisor, member } = await inviteMember(admin, school, 'teacher', 'Paul Mendy');
  const classGroup = await createClass(admin, school);
  const pupils = await createPupils(admin, classGroup, 8);
  await admin.put(`/classes/${classGroup.id}/supervisors`, { member_ids: [member.id] });
  return { admin, school, supervisor, classGroup, pupils };
}

/** A class with 6 lessons yesterday. */
export async function createFullDay(server: Server) {
  const setup = await createStaffedSchool(server, 12);
  const slots = [];
  for (const hour of [10, 11, 12, 14, 15, 16]) {
    const times = { weekday: 3, start: `${hour}:00`, end: `${hour + 1}:00` };
    slots.push(await createSlot(setup.admin, setup.classGroup, setup.teacherMember, times));
  }
  return { ...setup, slots };
}
