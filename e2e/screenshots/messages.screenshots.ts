import {
  fillField,
  getVisibleText,
  navigateTo,
  openTab,
  pickDateTime,
  pressButton,
  setAirplaneMode,
} from '../support/device';
import { createStaffedSchool } from '../support/factories';
import { createSmsFamily, replyBySms, reportSms, sendMessage } from '../support/messages';
import { printDocument } from '../support/printing';
import { captureLoadStates, captureScreen, test, waitForToastToHide } from '../support/screenshots';

test('admin’s messages', async ({ demoUsers, openApp }) => {
  const page = await openApp({ user: demoUsers.admin });
  await captureScreen(page, 'messages.button');
  await pressButton(page, /^Messages/);
  await captureScreen(page, 'messages.admin');
  await openTab(page, 'Announcements');
  await captureScreen(page, 'announcements');
  await pressButton(page, /Parents · /);
  await captureScreen(page, 'announcement');
  await pressButton(page, 'Back');
  await pressButton(page, 'New announcement');
  await fillField(page, 'Message', 'Les compositions commencent lundi 15 mars à 8 h.');
  await captureScreen(page, 'announcement-form');
  await pressButton(page, 'Continue');
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'announcement-form.review');
});

test('parent’s messages', async ({ demoUsers, openApp }) => {
  const page = await openApp({ user: demoUsers.parent });
  await captureScreen(page, 'messages.parent-home');
  await pressButton(page, 'Write to the school');
  await captureScreen(page, 'message-recipients');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await captureScreen(page, 'messages.parent');
  await pressButton(page, 'New message');
  await captureScreen(page, 'message-child');
  await pressButton(page, 'Close');
  await captureLoadStates(page, 'messages');
});

test('conversation by SMS', async ({ server, openApp }) => {
  const phone = '+221770001611';
  const { admin, child } = await createSmsFamily(server, phone);
  await admin.post('/cases', { pupil_id: child.id });
  const page = await openApp({ user: admin });
  await navigateTo(page, 'PupilTimeline', { pupilId: child.id });
  await pressButton(page, 'Message');
  await captureScreen(page, 'conversation.empty');
  await pressButton(page, 'Invite to a meeting');
  await pickDateTime(page, 'Date', '2027-03-02');
  await captureScreen(page, 'invitation');
  await pressButton(page, 'Use this text');
  await captureScreen(page, 'conversation.ready-text');
  await pressButton(page, 'Send');
  await reportSms(server, phone, 'delivered');
  await replyBySms(server, phone, 'Elle est malade, elle revient lundi.');
  await page.getByRole('button', { name: /^Excuse / }).waitFor();
  await captureScreen(page, 'conversation');

  const details = { segment_count: 1, remaining_count: 0 };
  const json = { code: 'sms_limit_reached', message: '', fields: {}, details };
  await page.route(`${server.url}/messages`, (route) => route.fulfill({ status: 409, json }));
  await sendMessage(page, 'Merci de nous avoir prévenus.');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await waitForToastToHide(page);
  await setAirplaneMode(page, true);
  await sendMessage(page, 'Bon rétablissement !');
  await captureScreen(page, 'conversation.unsent');
  await page.unrouteAll();
  await setAirplaneMode(page, false);

  await pressButton(page, 'Back');
  await getVisibleText(page, 'Khady Ba replied').waitFor();
  await captureScreen(page, 'case.reply');
  await pressButton(page, 'Letter');
  await pickDateTime(page, 'Date', '2027-03-02');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'letter');
  const letterPage = await printDocument(page);
  await letterPage.emulateMedia({ media: 'print', colorScheme: 'light' });
  await letterPage.screenshot({ path: 'screenshots/documents/invitation.png', fullPage: true });
});

test('a teacher’s empty inbox', async ({ server, openApp }) => {
  const page = await openApp({ user: (await createStaffedSchool(server, 2)).teacher });
  await openTab(page, 'Messages');
  await captureScreen(page, 'messages.empty');
  await pressButton(page, 'New message');
  await captureScreen(page, 'message-pupil');
  await pressButton(page, /^BA Aïssatou/);
  await captureScreen(page, 'message-recipients.empty');
  await pressButton(page, 'Back');
  await openTab(page, 'Announcements');
  await captureScreen(page, 'announcements.empty');
  await pressButton(page, 'New announcement');
  await captureScreen(page, 'announcement-form.teacher');
});

test('a failed SMS near the monthly limit', async ({ server, openApp }) => {
  const phone = '+221770001612';
  const { admin, school, child } = await createSmsFamily(server, phone);
  await admin.post('/messages', { pupil_id: child.id, body: 'Pouvez-vous nous appeler ?' });
  await reportSms(server, phone, 'failed');
  const usage = await admin.get(`/sms-usage?school_id=${school.id}`);
  const page = await openApp({ user: admin });
  await page.route('**/sms-usage?*', (route) =>
    route.fulfill({ json: { ...usage, segment_count: 150, is_near_limit: true } }),
  );
  await pressButton(page, /^Messages/);
  await captureScreen(page, 'messages.near-limit');
  await pressButton(page, /^Khady Ba/);
  await captureScreen(page, 'conversation.failed');
  await captureLoadStates(page, 'conversation');
});
