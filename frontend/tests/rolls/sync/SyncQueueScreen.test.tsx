import { screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import { TODAY } from '../../support/accounts';
import { getButton, pressButtons, receiveEvent } from '../../support/interactions';
import { buildErrorBody, buildPage, mockApi } from '../../support/mockApi';
import {
  buildRollSummary,
  createUploadHandler,
  listUploads,
  mockRollData,
} from '../../support/rolls';
import { renderRollScreens } from '../../support/rollScreens';
import { buildSlot } from '../../support/timetable';

const PENDING_RESULT = { submission_outcome: 'pending_approval', approval_reason: 'conflict' };

async function submitAndOpenQueue(uploadHandler) {
  mockRollData();
  mockApi.onPut('/rolls').reply(uploadHandler);
  mockApi.onGet(/^\/roll-submissions/).reply(() => [200, buildPage(listUploads())]);
  const { user } = await renderRollScreens();
  await pressButtons(user, 'Take roll', /Awa/, 'Submit roll', /^Last sync/);
  return { user };
}

function submitRefusedRoll() {
  return submitAndOpenQueue(() => [422, buildErrorBody('roll_slot_inactive')]);
}

it.each([
  ['Everything is sent', {}],
  [/1 pupil was left out/, { skipped_pupil_ids: ['Awa'] }],
  [/Someone else changed this roll/, { ...PENDING_RESULT, outcome: 'pending_approval' }],
  [/Someone else changed this roll/, { ...PENDING_RESULT, outcome: 'duplicate' }],
])('shows %s for the result %j', async (expectedText, result) => {
  await submitAndOpenQueue(createUploadHandler(result));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['applied', 'Approved'],
  ['rejected', 'Rejected'],
])('shows the admin’s decision %s as "%s"', async (outcome, expectedText) => {
  await submitAndOpenQueue(createUploadHandler(PENDING_RESULT));
  mockApi
    .onGet(/^\/roll-submissions/)
    .reply(({ url }) => [200, buildPage(url.includes('client_id') ? [{ outcome }] : [])]);

  await receiveEvent('rolls');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('clears finished rolls', async () => {
  const { user } = await submitAndOpenQueue(createUploadHandler({ skipped_pupil_ids: ['Awa'] }));

  await pressButtons(user, 'Clear finished rolls');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('shows why a roll was refused', async () => {
  await submitRefusedRoll();

  expect(getButton(/Refused/)).toHaveTextContent(/was not on the timetable on that date/);
});

it('shows a toast when a roll is refused', async () => {
  await submitRefusedRoll();

  expect(screen.getByText(i18n.t('sync.toast.refused', { className: '6e A' }))).toBeOnTheScreen();
});

it('sends a refused roll again', async () => {
  const { user } = await submitRefusedRoll();
  mockApi.onPut('/rolls').reply(createUploadHandler());

  await pressButtons(user, /Refused/, 'Send again');

  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

it('keeps a refused roll when its deletion is cancelled', async () => {
  const { user } = await submitRefusedRoll();

  await pressButtons(user, /Refused/, 'Delete', 'Cancel');

  expect(await screen.findByRole('button', { name: /Refused/ })).toBeOnTheScreen();
});

it('copies refused marks to the lesson that replaced theirs', async () => {
  const { user } = await submitRefusedRoll();
  mockRollData({
    slots: [
      buildSlot({ valid_until: '2027-02-24', successor_id: 'slot-2' }),
      buildSlot({ id: 'slot-3', subject: 'Physics', start: '08:15', valid_from: TODAY }),
      buildSlot({ id: 'slot-2', start: '09:00', valid_from: TODAY }),
    ],
  });
  await receiveEvent('timetable');

  await pressButtons(user, /Refused/, 'Copy to the 09:00 lesson', 'Submit roll');

  expect(listUploads().at(-1)).toMatchObject({
    slot_id: 'slot-2',
    records: [{ pupil_id: 'Awa', status: 'absent' }],
  });
});

it('keeps a colleague’s marks in the lesson that receives the copy', async () => {
  const { user } = await submitRefusedRoll();
  mockRollData({
    slots: [
      buildSlot({ valid_until: '2027-02-24', successor_id: 'slot-2' }),
      buildSlot({ id: 'slot-2', start: '09:00', valid_from: TODAY }),
    ],
    rolls: [buildRollSummary({ slot_id: 'slot-2', late_pupil_ids: ['Binta'] })],
  });
  await receiveEvent('timetable');

  await pressButtons(user, /Refused/, 'Copy to the 09:00 lesson');

  expect(getButton(/Binta/)).toHaveAccessibilityValue({ text: 'Late' });
});
