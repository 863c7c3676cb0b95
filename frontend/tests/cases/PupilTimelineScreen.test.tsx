import { screen } from '@testing-library/react-native';

import { PupilTimelineScreen } from '@/app/screens/cases/PupilTimelineScreen';
import { downloadTimeline } from '@/services/offline/timelines';

import { buildAccount } from '../support/accounts';
import { buildNote, buildTimeline } from '../support/cases';
import { buildPupil } from '../support/classes';
import {
  advanceTime,
  filterShownButtons,
  pickDateTime,
  pressButton,
  selectRadio,
  setOnline,
} from '../support/interactions';
import { listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { openStoredSession } from '../support/session';

let session;

beforeEach(async () => {
  mockApi.onGet('/pupils/pupil-1/timeline').reply(200, buildTimeline());
  mockApi.onGet('/pupils/pupil-1').reply(200, buildPupil());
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
