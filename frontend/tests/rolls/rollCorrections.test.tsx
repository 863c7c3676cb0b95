import { act, screen } from '@testing-library/react-native';

import { saveDraft } from '@/services/offline/rollQueue';

import { NOW, TODAY } from '../support/accounts';
import {
  filterShownButtons,
  getButton,
  pressButtons,
  receiveEvent,
  setOnline,
} from '../support/interactions';
import { buildErrorBody, buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { listSubmissions } from '../support/rollQueue';
import {
  buildEnrollment,
  buildRollSummary,
  calculateDigest,
  listUploads,
  mockRollData,
} from '../support/rolls';
import { renderRoll, renderRollScreens } from '../support/rollScreens';
import { buildSlot } from '../support/timetable';

const CANCELLATION = { id: 'cancellation-1', slot_id: 'slot-1', date: TODAY, reason: 'exam' };
const SAVED_ROLLS = [buildRollSummary({ absent_pupil_ids: ['Awa'] })];

function mockDeletedRolls() {
  mockApi
    .onGet(/^\/rolls\/recent/)
    .reply(200, { ...buildPage([]), synced_at: NOW, is_incremental: false });
}

it('shows a pupil without a record as not marked', async () => {
  await renderRoll({ rolls: [buildRollSummary({ unmarked_pupil_ids: ['Awa'] })] });

  expect(getButton(/Awa/)).toHaveAccessibilityValue({ text: 'Not marked' });
});

it('omits an unmarked pupil from a correction', async () => {
  const { user } = await renderRoll({ rolls: [buildRollSummary({ unmarked_pupil_ids: ['Awa'] })] });

  await pressButtons(user, /Binta/, 'Submit roll');

  expect(listUploads()[0].pupil_digest).toBe(calculateDigest('Binta,Coumba'));
});

it('lists a former pupil who has a record', async () => {
  const roll = buildRollSummary({
    absent_pupil_ids: ['Dior'],
    former_pupils: [buildEnrollment('Dior')],
  });

  await renderRoll({ rolls: [roll] });

  expect(getButton(/Dior/)).toHaveAccessibilityValue({ text: 'Absent' });
});

it('offers no Submit for a lesson whose only roll awaits approval', async () => {
  await renderRoll({ role: 'admin', pendingSlotIds: ['slot-1'] });

  expect(filterShownButtons('rolls.submit', 'approvals.title')).toEqual(['approvals.title']);
});

it('shows a deleted roll as pending on Home', async () => {
  const { user } = await renderRoll({ rolls: SAVED_ROLLS });
  mockApi.onDelete(`/rolls?slot_id=slot-1&date=${TODAY}&base_revision=1`).reply(204);
  mockDeletedRolls();

  await pressButtons(user, 'More actions', 'Delete roll', 'Delete');

  expect(screen.getByText('Roll pending')).toBeOnTheScreen();
});

it('ignores a cached roll that a later sync found deleted', async () => {
  await renderRoll({ rolls: SAVED_ROLLS });
  mockApi.onGet(/^\/classes\/class-1\/rolls/).networkError();
  mockDeletedRolls();

  await receiveEvent('rolls');

  expect(getButton(/Awa/)).toHaveAccessibilityValue({ text: 'Present' });
});

it('sends a lesson marked as not held offline after reconnection', async () => {
  const { user } = await renderRoll();
  mockApi.onPost('/lesson-cancellations').reply(201, CANCELLATION);
  await setOnline(false);
  await pressButtons(user, 'More actions', 'Lesson not held', 'Exam');

  await setOnline(true);

  expect(listRequestBodies('post')).toMatchObject([{ reason: 'exam', base_revision: 0 }]);
  expect(listSubmissions()).toEqual([]);
});

it('lists the pupils again after a cancellation is undone', async () => {
  const { user } = await renderRoll({ cancellations: [CANCELLATION] });
  mockApi.onDelete('/lesson-cancellations/cancellation-1').reply(204);
  mockRollData();

  await pressButtons(user, 'The lesson was held');

  expect(getButton(/Awa/)).toBeEnabled();
});

it('keeps a saved roll done on Home after an unsubmitted tap', async () => {
  const { user } = await renderRoll({ rolls: SAVED_ROLLS });

  await pressButtons(user, /Binta/, 'Back');

  expect(getButton(/^10:00/)).toHaveTextContent(/1 absent.*Changes not submitted.*Done/);
});

it('offers Take roll on Home for a refused roll', async () => {
  const { user } = await renderRoll();
  mockApi.onPut('/rolls').reply(422, buildErrorBody('roll_slot_inactive'));

  await pressButtons(user, 'Submit roll');

  expect(getButton('Take roll')).toBeOnTheScreen();
});

it('keeps an expired draft editable after its only mark returns to Present', async () => {
  mockRollData();
  const { user } = await renderRollScreens();
  await act(() => saveDraft({ slot: buildSlot(), date: '2027-02-11', statuses: { Awa: 'late' } }));

  await pressButtons(user, /roll not submitted/, /Awa/, /Awa/);

  expect(getButton(/Awa/)).toHaveAccessibilityValue({ text: 'Absent' });
});
