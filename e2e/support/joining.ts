import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { fillField, openTab, pressButton } from './device';
import { createClass, createPupils, createSchool, createSlot } from './factories';
import { listSmsBodies } from './messages';
import type { Server } from './server';

export function generatePhone() {
  return `+22177${randomInt(1_000_000, 10_000_000)}`;
}

/** Its teacher has a lesson now and a phone, but no account. */
export async function createSchoolWithNewTeacher(server: Server) {
  const { admin, school } = await createSchool(server);
  const phone = generatePhone();
  const teacher = await admin.post('/members', {
    school_id: school.id,
    role: 'teacher',
    display_name: 'Mariama Ndiaye',
    phone,
  });
  const classGroup = await createClass(admin, school);
  await createPupils(admin, classGroup, 3);
  await createSlot(admin, classGroup, teacher);
  return { admin, school, phone };
}

/** Waits until the latest SMS to phone matches pattern, and returns its first group. */
export async function readSms(server: Server, phone: string, pattern: RegExp) {
  const readBody = async () => (await listSmsBodies(server, phone)).at(-1) ?? '';
  await expect.poll(readBody).toMatch(pattern);
  return pattern.exec(await readBody())[1];
}

export function readSmsCode(server: Server, phone: string) {
  return readSms(server, phone, /code is (\d{6})/);
}

export async function requestSmsCode(page: Page, phone: string) {
  await pressButton(page, 'Continue with account');
  await openTab(page, 'Phone');
  await fillField(page, 'Phone number', phone);
  await pressButton(page, 'Send code');
}
