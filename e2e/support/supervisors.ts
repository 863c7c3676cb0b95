import { createSlot, inviteMember } from './factories';
import { createFamily } from './families';
import { type Server, TODAY } from './server';

/** A class with one taken and one missing roll today, and a supervisor who has no lesson. */
export async function createSupervisedClass(server: Server) {
  const family = await createFamily(server, [TODAY]);
  const { admin, school, classGroup, teacherMember } = family;
  await createSlot(admin, classGroup, teacherMember, {
    subject: 'History',
    start: '08:00',
    end: '09:00',
  });
  const { user, member } = await inviteMember(admin, school, 'teacher', 'Ibrahima Fall');
  await admin.put(`/classes/${classGroup.id}/supervisors`, { member_ids: [member.id] });
  return { ...family, supervisor: user };
}
