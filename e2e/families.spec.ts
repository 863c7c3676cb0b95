import {
  fillField,
  getVisibleText,
  navigateTo,
  openTab,
  pickDateTime,
  pressButton,
} from './support/device';
import { buildRollPayload, createSlot } from './support/factories';
import { createFamily } from './support/families';
import { expect, test } from './support/fixtures';
import { TODAY } from './support/server';

test('a parent sees only their child and is refused another pupil’s link', async ({
  server,
  openApp,
}) => {
  const { parent, classmate } = await createFamily(server, [TODAY]);
  const page = await openApp({ user: parent });
  await expect(getVisibleText(page, 'Aïssatou')).toBeVisible();
  await expect(page.getByText('Ibrahima')).toHaveCount(0);

  await page.goto(`/pupils/${classmate.id}`);

  await expect(getVisibleText(page, 'You do not have access to this')).toBeVisible();
  await expect(page.getByText('Ibrahima')).toHaveCount(0);
});

test('a parent’s note excuses an absence once an admin accepts it', async ({ server, openApp }) => {
  const { admin, parent } = await createFamily(server, [TODAY]);
  const parentPage = await openApp({ user: parent });
  await pressButton(parentPage, 'Explain an absence');
  await fillField(parentPage, 'Your note', 'She had a fever.');
  await pressButton(parentPage, 'Send to the school');
  await pressButton(parentPage, /^Aïssatou/);
  await expect(getVisibleText(parentPage, 'Your note · Waiting')).toBeVisible();
  await expect(getVisibleText(parentPage, /^Unexcused$/)).toBeVisible();

  const adminPage = await openApp({ user: admin });
  await navigateTo(adminPage, 'ExcuseReview');
  await expect(getVisibleText(adminPage, 'She had a fever.')).toBeVisible();
  await pressButton(adminPage, 'Accept');

  await expect(getVisibleText(adminPage, 'No notes to review')).toBeVisible();
  await expect(getVisibleText(parentPage, 'Your note · Accepted')).toBeVisible();
  await expect(parentPage.getByText(/^Unexcused$/)).toHaveCount(0);
});

test('an admin excuses a range, which clears the risk, and undoes it', async ({
  server,
  openApp,
}) => {
  const { admin, child } = await createFamily(server, ['2027-02-18', TODAY], { alert_absences: 2 });
  const page = await openApp({ user: admin, path: `/pupils/${child.id}` });
  await expect(getVisibleText(page, 'Absent 2 school days in a row.')).toBeVisible();

  await pressButton(page, 'Add excuse');
  await page.getByRole('radio', { name: 'Longer' }).click();
  await pickDateTime(page, 'First day', '2027-02-18');
  await pressButton(page, 'Mark as excused');
  await expect(getVisibleText(page, '2 lessons missed out of 2.')).toBeVisible();

  await pressButton(page, 'Thursday 18 February: Excused');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo excuse' }).click();
  await expect(getVisibleText(page, 'It covers 18–25 Feb.')).toBeVisible();
  await pressButton(page, 'Undo excuse');
  await expect(page.getByText(/^Unexcused$/)).toHaveCount(2);
});

test('an absence keeps its date on a phone set to UTC−5', async ({ server, openApp }) => {
  const { admin, parent, child, classGroup, teacherMember } = await createFamily(server, []);
  const wednesdaySlot = await createSlot(admin, classGroup, teacherMember, { weekday: 3 });
  await admin.put('/rolls', buildRollPayload(wednesdaySlot, '2027-01-27', [child], [child]));

  const page = await openApp({
    user: parent,
    path: `/pupils/${child.id}`,
    timezoneId: 'America/Bogota',
  });

  await expect(getVisibleText(page, 'Wed 27 Jan')).toBeVisible();
});

test('removing a link removes the child from the parent’s phone', async ({ server, openApp }) => {
  const { admin, parent, parentMember, child } = await createFamily(server, [TODAY]);
  const page = await openApp({ user: parent });
  await pressButton(page, /^Aïssatou/);
  await expect(getVisibleText(page, 'Mathematics')).toBeVisible();
  await pressButton(page, 'Back');

  await admin.put(`/members/${parentMember.id}/pupils`, { pupil_ids: [] });

  await expect(getVisibleText(page, 'No child is linked to you yet')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(child.id);
});

test('Pupil detail scrolls to the selected tab on a small phone', async ({ openApp, server }) => {
  const { parent } = await createFamily(server, []);
  const page = await openApp({ user: parent, viewport: { width: 360, height: 640 } });
  await pressButton(page, /^Aïssatou/);

  await openTab(page, 'My notes');

  await expect(getVisibleText(page, 'No notes sent')).toBeInViewport();
});
