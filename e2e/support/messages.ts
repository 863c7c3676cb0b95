import { expect, type Page } from '@playwright/test';

import { ApiUser, listMessages } from './api';
import { fillField, pressButton } from './device';
import { buildRollPayload, createStaffedSchool } from './factories';
import { LAST_WEEK, type Server, TODAY } from './server';

/** Aïssatou Ba, absent last week and today, whose mother Khady has no account. */
export async function createSmsFamily(server: Server, phone: string) {
  const staffedSchool = await createStaffedSchool(server, 2);
  const { admin, school, pupils, slot } = staffedSchool;
  const [child] = pupils;
  const mother = { school_id: school.id, role: 'parent', display_name: 'Khady Ba', phone };
  await admin.post('/members', { ...mother, pupil_ids: [child.id] });
  await admin.patch(`/schools/${school.id}`, { language: 'fr', phone: '+221339510000' });
  for (const date of [LAST_WEEK, TODAY]) {
    await admin.put('/rolls', buildRollPayload(slot, date, pupils, [child]));
  }
  return { ...staffedSchool, child };
}

export async function listSmsBodies(server: Server, phone: string) {
  const { sms } = await listMessages(server);
  return sms.filter((message) => message.phone === phone).map(({ body }) => body);
}

/** Waits for the number's first SMS, then sends the gateway's report of it. */
export async function reportSms(server: Server, phone: string, status: string) {
  await expect.poll(() => listSmsBodies(server, phone)).not.toEqual([]);
  await new ApiUser(server).post('/dev/sms-reports', { phone, status });
}

export function replyBySms(server: Server, phone: string, body: string) {
  return new ApiUser(server).post('/dev/sms-replies', { phone, body });
}

export async function sendMessage(page: Page, body: string) {
  await fillField(page, 'Write a message', body);
  await pressButton(page, 'Send');
}
