import { screen } from '@testing-library/react-native';

import { PupilTimelineScreen } from '@/app/screens/cases/PupilTimelineScreen';
import { downloadTimeline } from '@/services/offline/timelines';

import { buildAccount, TODAY } from '../support/accounts';
import { buildNote, buildTimeline } from '../support/cases';
import { buildClass, buildPupil } from '../support/classes';
import {
  advanceTime,
  filterShownButtons,
  pickDateTime,
  pressButton,
  pressButtons,
  selectRadio,
  setOnline,
} from '../support/interactions';
import { buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { openStoredSession } from '../support/session';

let session;

beforeEach(async () => {
  mockApi.onGet('/pupils/pupil-1/timeline').reply(200, buildTimeline());
  session = await openStoredSession(buildAccount('admin'));
});

function renderTimeline() {
  return renderScreen(PupilTimelineScreen, { params: { pupilId: 'pupil-1' } });
}

it('shows attendance before and since the last action', async () => {
  renderTimeline();

  expect(await screen.findByText('Coming back')).toBeOnTheScreen();
  for (const text of ['30.0%', 'Before the home visit', '83.3%'])
    expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens offline after a restart', async () => {
  const note = buildNote({ text: 'Visit planned', cause: null, is_confidential: false });
  const events = [{ kind: 'note', occurred_at: note.created_at, note }];
  mockApi.onGet('/pupils/pupil-1/timeline').reply(200, buildTimeline({ events }));
  await downloadTimeline(session, 'pupil-1');
  await setOnline(false);
  await openStoredSession(buildAccount('admin'));

  renderTimeline();

  expect(await screen.findByText(note.text)).toBeOnTheScreen();
});

it('shows a notice about confidential notes while offline', async () => {
  await downloadTimeline(session, 'pupil-1');
  await setOnline(false);

  renderTimeline();

  expect(await screen.findByText(/Confidential notes are not kept/)).toBeOnTheScreen();
});

it('shows the notice about confidential notes on a network that carries no data', async () => {
  await downloadTimeline(session, 'pupil-1');
  mockApi.onGet('/pupils/pupil-1/timeline').networkError();

  renderTimeline();

  expect(await screen.findByText(/Confidential notes are not kept/)).toBeOnTheScreen();
});

it('saves a note with its next step', async () => {
  mockApi.onPost('/pupils/pupil-1/notes').reply(201, buildNote());
  const { user } = renderTimeline();

  await pressButton(user, 'Add note');
  await user.press(await screen.findByRole('checkbox', { name: 'Phone call' }));
  await pickDateTime(user, 'Next step', '2027-03-01');
  await user.press(screen.getAllByRole('checkbox', { name: 'Meeting' })[1]);
  await pressButton(user, 'Save');
  await advanceTime();

  expect(listRequestBodies('post')).toMatchObject([
    { action: 'call', next_follow_up_date: '2027-03-01', next_action: 'meeting' },
  ]);
});

it('assigns the case', async () => {
  mockApi.onPatch('/cases/case-1').reply(200, {});
  const { user } = renderTimeline();

  await pressButton(user, /In charge/);
  await selectRadio(user, /Abdou Sarr/);
  await advanceTime();

  expect(listRequestBodies('patch')).toEqual([{ assignee_member_id: 'member-2' }]);
});

it.each([
  ['dropout', ['cases.open.action']],
  ['transfer', []],
])('after a %s, offers %j', async (reason, expected) => {
  const withdrawal = { date: '2027-02-24', reason, expected_return_date: null };
  mockApi
    .onGet('/pupils/pupil-1/timeline')
    .reply(200, { ...buildTimeline(), case: null, withdrawal });

  renderTimeline();

  await screen.findByText(buildNote().text);
  expect(filterShownButtons('cases.open.action')).toEqual(expected);
});

it('withdraws the pupil when an admin closes the case as a dropout', async () => {
  mockApi.onGet(/conflicting-records/).reply(200, buildPage([]));
  mockApi.onPost('/pupils/pupil-1/withdrawal').reply(200, buildPupil());
  const { user } = renderTimeline();

  await pressButton(user, 'Close case');
  await selectRadio(user, 'Dropped out');
  await pressButtons(user, 'Continue', 'Withdraw');

  expect(listRequestBodies('post')).toMatchObject([{ reason: 'dropout', date: TODAY }]);
});

it('offers an admin the withdrawal from a stored timeline', async () => {
  await downloadTimeline(session, 'pupil-1');
  await setOnline(false);
  const { user } = renderTimeline();

  await pressButton(user, 'Close case');
  await selectRadio(user, 'Dropped out');
  await pressButtons(user, 'Continue');

  expect(screen.getByRole('button', { name: 'Withdraw' })).toBeOnTheScreen();
});

it('re-enrolls a pupil on leave when an admin closes the case as a return', async () => {
  const withdrawal = { date: '2027-02-01', reason: 'leave', expected_return_date: TODAY };
  mockApi.onGet('/pupils/pupil-1/timeline').reply(200, buildTimeline({ withdrawal }));
  mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass()]));
  mockApi.onPost().reply(200, buildPupil());
  const { user } = renderTimeline();

  await pressButton(user, 'Close case');
  await selectRadio(user, 'Back at school');
  await pressButtons(user, 'Continue', /^Class/);
  await selectRadio(user, /6e A/);
  await pressButtons(user, 'Re-enrol');

  expect(listRequestBodies('post')).toEqual([{ class_id: 'class-1', date: TODAY }]);
});

it.each([
  [TODAY, 'Back at school'],
  ['2027-02-24', 'Not at school'],
])('after a return on %s, an absence on 2027-02-24 reads "%s"', async (returnDate, expected) => {
  const timeline = buildTimeline({
    pupil: { ...buildTimeline().pupil, consecutive_absent_day_count: 1 },
    events: [{ kind: 'return', occurred_at: `${returnDate}T00:00:00Z` }],
  });
  mockApi.onGet('/pupils/pupil-1/timeline').reply(200, timeline);

  renderTimeline();

  expect(await screen.findByRole('heading', { name: expected })).toBeOnTheScreen();
});
