import {
  buildRollPayload,
  createClass,
  createPupil,
  createSchool,
  createStaffedSchool,
  inviteMember,
} from './factories';
import type { Server } from './server';

/** Aïssatou Ba, absent on absenceDates, with her parent and her classmate Ibrahima Ba. */
export async function createFamily(server: Server, absenceDates: string[], thresholds = {}) {
  const staffedSchool = await createStaffedSchool(server, 2);
  const { admin, school, pupils, slot } = staffedSchool;
  await admin.patch(`/schools/${school.id}`, thresholds);
  const [child, classmate] = pupils;
  const { user: parent, member } = await inviteMember(admin, school, 'parent', 'Khady Ba');
  await admin.put(`/members/${member.id}/pupils`, { pupil_ids: [child.id] });
  for (const date of absenceDates) {
    await admin.put('/rolls', buildRollPayload(slot, date, pupils, [child]));
  }
  return { ...staffedSchool, parent, parentMember: member, child, classmate };
}

/** Fatou and Omar Diallo, who have the same parent phone, each with a parent record of their own. */
export async function createSharedPhoneFamily(server: Server) {
  const { admin, school } = await createSchool(server);
  const classGroup = await createClass(admin, school);
  const phone = '+221771234567';
  const pupils = [];
  const parents = [];
  for (const [first_name, display_name] of [
    ['Fatou', 'Awa Diallo'],
    ['Omar', null],
  ]) {
    const pupil = await createPupil(admin, classGroup, { first_name, parent_phone: phone });
    const parent = { school_id: school.id, role: 'parent', display_name, phone };
    pupils.push(pupil);
    parents.push(await admin.post('/members', { ...parent, pupil_ids: [pupil.id] }));
  }
  return { admin, pupils, parents };
}
