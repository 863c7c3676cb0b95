import { buildRollPayload, createStaffedSchool } from './factories';
import { LAST_WEEK, type Server } from './server';

export const LATE_ROLL_DATE = '2027-02-11';
export const CONFLICTING_ROLL_DATE = LAST_WEEK;

/** A school in which one late roll and one conflicting roll await approval. */
export async function createSchoolWithPendingRolls(server: Server) {
  const staffedSchool = await createStaffedSchool(server, 6);
  const { admin, teacher, slot, pupils } = staffedSchool;
  await teacher.put('/rolls', buildRollPayload(slot, LATE_ROLL_DATE, pupils, [pupils[2]]));
  await admin.put('/rolls', buildRollPayload(slot, CONFLICTING_ROLL_DATE, pupils, [pupils[0]]));
  await teacher.put('/rolls', {
    ...buildRollPayload(slot, CONFLICTING_ROLL_DATE, pupils),
    records: [
      { pupil_id: pupils[0].id, status: 'late' },
      { pupil_id: pupils[1].id, status: 'absent' },
    ],
    base_revision: 0,
  });
  return staffedSchool;
}
