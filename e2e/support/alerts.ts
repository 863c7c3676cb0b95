import type { Page } from '@playwright/test';

import type { ApiUser } from './api';
import { buildRollPayload } from './factories';
import { LAST_WEEK, TODAY } from './server';

/** The default slot's weekday: today, and one week earlier. */
const LESSON_DATES = [TODAY, LAST_WEEK];

/** Lowers a staffed school's threshold to two absences, and records them for absentPupils. */
export async function openAbsenceAlerts({ admin, school, slot, pupils }, absentPupils) {
  await admin.patch(`/schools/${school.id}`, { alert_absences: LESSON_DATES.length });
  for (const date of LESSON_DATES) {
    await admin.put('/rolls', buildRollPayload(slot, date, pupils, absentPupils));
  }
}

export function selectAlert(page: Page, pupilName: string) {
  return page.getByRole('checkbox', { name: pupilName }).click();
}

export function linkSmsParent(admin: ApiUser, pupil) {
  return admin.post('/members', {
    school_id: pupil.school_id,
    role: 'parent',
    display_name: 'Khady Sow',
    phone: '78 111 22 33',
    pupil_ids: [pupil.id],
  });
}
