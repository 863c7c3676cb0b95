import { fillField, getVisibleText, navigateTo, pickDateTime, pressButton } from './support/device';
import { createFamily } from './support/families';
import { expect, test } from './support/fixtures';
import { LAST_WEEK, TODAY } from './support/server';

test('a parent’s note leaves the absence unexcused while it is pending', async ({
  server,
  openApp,
}) => {
  const { parent } = await createFamily(server, [TODAY]);
  const page = await openApp({ user: parent });

  await pressButton(page, 'Explain an absence');
  await fillField(page, 'Your note', 'She had a fever.');
  await pressButton(page, 'Send to the school');
  await pressButton(page, /^Aïssatou/);

  await expect(getVisibleText(page, 'Your note · Waiting')).toBeVisible();
  await expect(getVisibleText(page, /^Unexcused$/)).toBeVisible();
});

test('an accepted note excuses the absence on the parent’s open screen', async ({
  server,
  openApp,
}) => {
  const { admin, parent, child } = await createFamily(server, [TODAY]);
  const note = 'She had a fever.';
  await parent.post('/excuses', { pupil_id: child.id, start_date: TODAY, end_date: TODAY, note });
  const parentPage = await openApp({ user: parent, path: `/pupils/${child.id}` });
  await expect(getVisibleText(parentPage, /^Unexcused$/)).toBeVisible();
  const adminPage = await openApp({ user: admin });
  await navigateTo(adminPage, 'ExcuseReview');
  await expect(getVisibleText(adminPage, note)).toBeVisible();

  await pressButton(adminPage, 'Accept');

  await expect(getVisibleText(adminPage, 'No notes to review')).toBeVisible();
  await expect(getVisibleText(parentPage, 'Your note · Accepted')).toBeVisible();
  await expect(parentPage.getByText(/^Unexcused$/)).toHaveCount(0);
});

test('an excused range clears the pupil’s run of absent days', async ({ server, openApp }) => {
  const { admin, child } = await createFamily(server, [LAST_WEEK, TODAY], { alert_absences: 2 });
  const page = await openApp({ user: admin, path: `/pupils/${child.id}` });
  await expect(getVisibleText(page, 'Absent 2 school days in a row.')).toBeVisible();

  await pressButton(page, 'Add excuse');
  await page.getByRole('radio', { name: 'Longer' }).click();
  await pickDateTime(page, 'First day', LAST_WEEK);
  await pressButton(page, 'Mark as excused');

  await expect(getVisibleText(page, '2 lessons missed out of 2.')).toBeVisible();
});

test('undoing an excuse from one day undoes its whole range', async ({ server, openApp }) => {
  const { admin, child } = await createFamily(server, [LAST_WEEK, TODAY]);
  await admin.post('/excuses', { pupil_id: child.id, start_date: LAST_WEEK, end_date: TODAY });
  const page = await openApp({ user: admin, path: `/pupils/${child.id}` });

  await pressButton(page, 'Thursday 18 February: Excused');
  await page.getByRole('dialog').getByRole('button', { name: 'Undo excuse' }).click();
  await expect(getVisibleText(page, 'It covers 18–25 Feb.')).toBeVisible();
  await pressButton(page, 'Undo excuse');

  await expect(page.getByText(/^Unexcused$/)).toHaveCount(2);
});
