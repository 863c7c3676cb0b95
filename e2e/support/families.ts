import { buildRollPayload, createStaffedSchool, inviteMember } from './factories';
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
