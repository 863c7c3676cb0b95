import { listMessages } from './support/api';
import { getVisibleText, openTab, pressButton } from './support/device';
import {
  buildRollPayload,
  createStaffedSchool,
  inviteMember,
  createSlot,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { getPupilRow } from './support/rolls';
import { LAST_WEEK } from './support/server';
import { createSupervisedClass } from './support/supervisors';

/** Fatou Ba has two unexcused absences in the window, and a linked parent with this phone. */
async function createPupilWithTwoAbsences(server, phone: string) {
  const { admin, school, teacher, teacherMember, classGroup, pupils, slot } =
    await createStaffedSchool(server, 6);
  const child = pupils.find(({ first_name }) => first_name === 'Fatou');
  const { user: parent, member } = await inviteMember(admin, school, 'parent', 'Khady Ba');
  await admin.patch(`/members/${member.id}`, { phone });
  await admin.put(`/members/${member.id}/pupils`, { pupil_ids: [child.id] });
  const mondaySlot = await createSlot(admin, classGroup, teacherMember, { weekday: 1 });
  await admin.put('/rolls', buildRollPayload(slot, LAST_WEEK, pupils, [child]));
  await admin.put('/rolls', buildRollPayload(mondaySlot, '2027-02-22', pupils, [child]));
  return { admin, teacher, parent };
}

async function submitThirdAbsence(teacherPage) {
  await pressButton(teacherPage, 'Take roll');
  await getPupilRow(teacherPage, 'BA Fatou').click();
  await pressButton(teacherPage, 'Submit roll');
}

async function turnOnNotifications(page) {
  await pressButton(page, 'Turn on notifications');
  await getVisibleText(page, 'Notifications are on.').waitFor();
  return page.evaluate(() => localStorage.getItem('dev:pushToken'));
}

async function listReceivedBodies(server, token: string, phone: string) {
  const { push, sms } = await listMessages(server);
  return {
    push: push.filter((message) => message.token === token).map(({ body }) => body),
    sms: sms.filter((message) => message.phone === phone).map(({ body }) => body),
  };
}

const BODY = 'Fatou missed lessons on 18, 22 and 25 February. Please contact the school.';

test('a third absence opens one alert and sends the parent a push', async ({ server, openApp }) => {
  const phone = '+221770000401';
  const { admin, teacher, parent } = await createPupilWithTwoAbsences(server, phone);
  const parentPage = await openApp({ user: parent });
  const token = await turnOnNotifications(parentPage);

  await submitThirdAbsence(await openApp({ user: teacher }));

  await expect
    .poll(() => listReceivedBodies(server, token, phone))
    .toEqual({ push: [BODY], sms: [] });
  expect((await admin.get('/alerts')).items).toMatchObject([{ kind: 'repeated_absence' }]);
  await expect(getVisibleText(parentPage, '3 days missed.')).toBeVisible();
});

test('a third absence sends an SMS to a parent who turned push off', async ({
  server,
  openApp,
}) => {
  const phone = '+221770000402';
  const { admin, teacher, parent } = await createPupilWithTwoAbsences(server, phone);
  const parentPage = await openApp({ user: parent });
  const token = await turnOnNotifications(parentPage);
  await openTab(parentPage, 'Settings');
  await parentPage.getByRole('switch', { name: 'Notifications' }).click();
  await getVisibleText(parentPage, 'Off. Alerts come by SMS.').waitFor();

  await submitThirdAbsence(await openApp({ user: teacher }));

  await expect
    .poll(() => listReceivedBodies(server, token, phone))
    .toEqual({ push: [], sms: [`Collège Baobab: ${BODY}`] });
  const { items: alerts } = await admin.get('/alerts');
  const adminPage = await openApp({ user: admin, path: `/alerts/${alerts[0].id}` });
  await expect(getVisibleText(adminPage, 'SMS sent to Khady Ba')).toBeVisible();
});

test('a supervisor who turned notifications on is told of a new case', async ({
  server,
  openApp,
}) => {
  const { supervisor, teacher, child } = await createSupervisedClass(server);
  const page = await openApp({ user: supervisor });
  const token = await turnOnNotifications(page);

  await teacher.post('/cases', { pupil_id: child.id, note: 'She is often tired.' });

  await expect
    .poll(async () => (await listMessages(server)).push.filter((push) => push.token === token))
    .toMatchObject([{ body: '1 new case to follow up.' }]);
  await expect(getVisibleText(page, /Concern reported by a teacher/)).toBeVisible();
});
