import { screen } from '@testing-library/react-native';

import { RollApprovalsScreen } from '@/app/screens/rolls/approvals/RollApprovalsScreen';
import { RollHistoryScreen } from '@/app/screens/rolls/approvals/RollHistoryScreen';
import { TAP_GUARD_DURATION_MS } from '@/stores/tapGuardStore';

import { NOW } from '../../support/accounts';
import {
  advanceTime,
  isTapGuardActive,
  pressButton,
  pressButtons,
} from '../../support/interactions';
import { buildPage, listRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

function buildSubmission(id, overrides = {}) {
  const pupil = { pupil_id: 'pupil-1', first_name: 'Fatou', last_name: 'Diallo', gender: 'F' };
  return {
    id,
    date: '2027-02-11',
    class_name: '6e A',
    subject: 'Mathematics',
    start: '10:00',
    end: '11:00',
    author_name: 'Mariama Ndiaye',
    created_at: NOW,
    outcome: 'pending_approval',
    approval_reason: 'late',
    decided_by_name: null,
    decided_at: null,
    revision: null,
    record_count: 30,
    changes: [{ ...pupil, previous_status: 'absent', status: 'late' }],
    ...overrides,
  };
}

/** Without storedOutcome, each submission gets the requested one. */
function renderSubmissions(Screen, submissions, storedOutcome = undefined) {
  mockApi.onGet(/^\/roll-submissions/).reply(200, buildPage(submissions));
  mockApi.onPatch('/roll-submissions').reply(({ data }) => {
    const { submission_ids, outcome } = JSON.parse(data);
    return [
      200,
      buildPage(submission_ids.map((id) => ({ id, outcome: storedOutcome ?? outcome }))),
    ];
  });
  return renderScreen(Screen, { params: { slotId: 'slot-1', date: '2027-02-11' } });
}

async function confirmAction(user, buttonName, confirmationName) {
  await pressButton(user, buttonName);
  await screen.findByRole('button', { name: 'Cancel' });
  await user.press(screen.getAllByRole('button', { name: confirmationName }).at(-1));
}

it('shows what an approval would change', async () => {
  renderSubmissions(RollApprovalsScreen, [buildSubmission('1')]);

  expect(await screen.findByLabelText('DIALLO Fatou: Absent, changed to Late')).toBeOnTheScreen();
});

it('rejects a roll after the admin confirms', async () => {
  const { user } = renderSubmissions(RollApprovalsScreen, [buildSubmission('1')]);

  await confirmAction(user, 'Reject', 'Reject');

  await screen.findByText('Roll rejected');
  expect(listRequestBodies('patch')).toMatchObject([
    { submission_ids: ['1'], outcome: 'rejected' },
  ]);
});

it('reports no approval of a roll that another admin has rejected', async () => {
  const { user } = renderSubmissions(RollApprovalsScreen, [buildSubmission('1')], 'rejected');

  await pressButton(user, 'Approve');

  expect(await screen.findByText(/^One roll was left unchanged/)).toBeOnTheScreen();
});

it('sends one request for a double tap on Approve', async () => {
  const { user } = renderSubmissions(RollApprovalsScreen, [buildSubmission('1')]);
  mockApi.onPatch('/roll-submissions').reply(() => new Promise(() => {}));
  await advanceTime();

  await pressButtons(user, 'Approve', 'Approve');

  expect(mockApi.history.patch).toHaveLength(1);
});

it('ignores taps while the next roll moves up', async () => {
  const { user } = renderSubmissions(RollApprovalsScreen, [buildSubmission('1')]);
  await advanceTime(TAP_GUARD_DURATION_MS);

  await pressButtons(user, 'Approve');

  expect(isTapGuardActive()).toBe(true);
});

it('approves all rolls in batches within the server’s limit', async () => {
  const submissions = Array.from({ length: 201 }, (_, index) => buildSubmission(String(index)));
  const { user } = renderSubmissions(RollApprovalsScreen, submissions);

  await confirmAction(user, 'Approve all (201)', 'Approve');

  await screen.findByText('201 rolls approved');
  expect(listRequestBodies('patch').map(({ submission_ids }) => submission_ids.length)).toEqual([
    200, 1,
  ]);
});

it('lists a roll’s history, latest first', async () => {
  renderSubmissions(RollHistoryScreen, [
    buildSubmission('1', { outcome: 'applied', revision: 1 }),
    buildSubmission('2', { outcome: 'applied', revision: 2 }),
    buildSubmission('3', { outcome: 'rejected' }),
  ]);

  const events = await screen.findAllByText(/^(Roll taken|Roll corrected|Rejected)/);

  expect(events.map(({ props }) => props.children)).toEqual([
    'Rejected, not counted',
    'Roll corrected',
    'Roll taken',
  ]);
});
