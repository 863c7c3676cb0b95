import { getVisibleText, openTab, pressButton, readStorage } from './support/device';
import { buildRollPayload, createSlot } from './support/factories';
import { createFamily } from './support/families';
import { expect, test } from './support/fixtures';
import { TODAY } from './support/server';

test('a parent’s Home lists only their child', async ({ server, openApp }) => {
  const { parent } = await createFamily(server, [TODAY]);
  const page = await openApp({ user: parent });
  await expect(getVisibleText(page, 'Aïssatou')).toBeVisible();
  await expect(page.getByText('Ibrahima')).toHaveCount(0);
});

test('a parent is refused the link of another pupil', async ({ server, openApp }) => {
  const { parent, classmate } = await createFamily(server, [TODAY]);

  const page = await openApp({ user: parent, path: `/pupils/${classmate.id}` });

  await expect(getVisibleText(page, 'You do not have access to this')).toBeVisible();
  await expect(page.getByText('Ibrahima')).toHaveCount(0);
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
  await expect.poll(() => readStorage(page)).not.toContain(child.id);
});

test('Pupil detail scrolls to the selected tab on a small phone', async ({ openApp, server }) => {
  const { parent } = await createFamily(server, []);
  const page = await openApp({ user: parent, viewport: { width: 360, height: 640 } });
  await pressButton(page, /^Aïssatou/);

  await openTab(page, 'My notes');

  await expect(getVisibleText(page, 'No notes sent')).toBeInViewport();
});
