import {
  fillField,
  getVisibleText,
  navigateTo,
  openTab,
  pickDateTime,
  pressButton,
  restartApp,
  setAirplaneMode,
  waitForFetches,
} from './support/device';
import { createFamily } from './support/families';
import { expect, test } from './support/fixtures';
import {
  createSmsFamily,
  listSmsBodies,
  replyBySms,
  reportSms,
  sendMessage,
} from './support/messages';
import { printDocument } from './support/printing';

test('an admin invites an SMS-only mother, reads her answer and excuses the days', async ({
  server,
  openApp,
}) => {
  const phone = '+221770001601';
  const { admin, child } = await createSmsFamily(server, phone);
  const page = await openApp({ user: admin });

  await pressButton(page, 'Messages');
  await pressButton(page, 'New message');
  await pressButton(page, /^BA Aïssatou/);
  await pressButton(page, 'Invite to a meeting');
  await pickDateTime(page, 'Date', '2027-03-02');
  await pressButton(page, 'Use this text');
  await pressButton(page, 'Send');
  await reportSms(server, phone, 'delivered');
  await expect(getVisibleText(page, /· Delivered$/)).toBeVisible();
  expect(await listSmsBodies(server, phone)).toEqual([
    "Collège Baobab (Aissatou): Bonjour. Pouvez-vous venir à l'école le mardi 2 mars à 10:00 pour un entretien concernant Aissatou ?\nTel. 33 951 00 00",
  ]);

  await replyBySms(server, phone, 'Elle est malade.');
  await expect(getVisibleText(page, 'Elle est malade.')).toBeVisible();
  await pressButton(page, /^Excuse 18–25 Feb/);

  await expect(page.getByRole('button', { name: /^Excuse / })).toBeHidden();
  expect((await admin.get(`/excuses?pupil_id=${child.id}`)).items).toMatchObject([
    {
      state: 'accepted',
      start_date: '2027-02-18',
      end_date: '2027-02-25',
      note: 'Elle est malade.',
    },
  ]);
});

test('a teacher and a parent exchange messages', async ({ server, openApp }) => {
  const { teacher, parent, child } = await createFamily(server, []);
  const teacherPage = await openApp({ user: teacher, path: `/pupils/${child.id}` });
  const parentPage = await openApp({ user: parent });

  await pressButton(teacherPage, 'Write to the family');
  await sendMessage(teacherPage, 'Is Aïssatou well?');
  await openTab(parentPage, 'Messages · 1 unread');
  await pressButton(parentPage, /^Mariama Ndiaye.*Is Aïssatou well/);
  await expect(getVisibleText(teacherPage, /· Read$/)).toBeVisible();
  await sendMessage(parentPage, 'Much better, thank you.');

  await expect(getVisibleText(teacherPage, 'Much better, thank you.')).toBeVisible();
  await pressButton(parentPage, 'Back');
  await expect(parentPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a double tap on Send sends once and shows no error', async ({ server, openApp }) => {
  const { teacher, child } = await createFamily(server, []);
  const page = await openApp({ user: teacher, path: `/pupils/${child.id}` });
  await pressButton(page, 'Write to the family');
  await fillField(page, 'Write a message', 'Hello');

  // The clock is paused, so that a slow machine cannot lengthen the interval between the taps.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.getByRole('button', { name: 'Send', exact: true }).dblclick({ delay: 50 });
  await page.clock.resume();

  await getVisibleText(page, /· Sent$/).waitFor();
  await expect(page.getByText('Hello', { exact: true })).toHaveCount(1);
  expect(await page.getByText('Write your message first.').count()).toBe(0);
});

test('a message written offline survives a restart and is sent once', async ({
  server,
  openApp,
}) => {
  const { admin, parent } = await createFamily(server, []);
  const page = await openApp({ user: parent });
  await page.getByRole('button', { name: 'Write to the school' }).waitFor();
  await waitForFetches(page);
  await setAirplaneMode(page, true);

  await pressButton(page, 'Write to the school');
  await pressButton(page, 'School office');
  await sendMessage(page, 'She is ill today.');
  await expect(getVisibleText(page, 'Waiting to be sent')).toBeVisible();
  await restartApp(page);
  await setAirplaneMode(page, false);

  await openTab(page, 'Messages');
  await expect(getVisibleText(page, 'You: She is ill today.')).toBeVisible();
  expect((await admin.get('/conversations')).items).toMatchObject([{ unread_count: 1 }]);
});

test('a teacher announces to the parents of her class', async ({ server, openApp }) => {
  const { teacher, parent } = await createFamily(server, []);
  const page = await openApp({ user: teacher });

  await openTab(page, 'Messages');
  await pressButton(page, 'New announcement');
  await pressButton(page, /^Classes:/);
  await page.getByRole('checkbox', { name: '6e A' }).click();
  await pressButton(page, 'Done');
  await fillField(page, 'Message', 'Test on Monday');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Send now');

  await expect(page.getByRole('button', { name: /^Test on Monday.*6e A/ })).toBeVisible();
  expect(await parent.get('/me')).toMatchObject({ unread_counts: [{ announcement_count: 1 }] });
});

test('the invitation prints as a letter in which names stay text', async ({ server, openApp }) => {
  const { admin, child } = await createSmsFamily(server, '+221770001604');
  await admin.patch(`/pupils/${child.id}`, { first_name: '<i>Awa</i>' });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilTimeline', { pupilId: child.id });

  await pressButton(page, 'Letter');
  await pickDateTime(page, 'Date', '2027-03-02');
  await pressButton(page, 'Continue');
  const letter = (await printDocument(page)).locator('body');

  await expect(letter).toContainText('de l’élève <i>Awa</i> Ba, classe de 6e A');
  await expect(letter).toContainText('Mardi 2 mars à 10:00');
});
