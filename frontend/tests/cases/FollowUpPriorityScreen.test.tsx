import { screen } from '@testing-library/react-native';

import { FollowUpPriorityScreen } from '@/app/screens/cases/FollowUpPriorityScreen';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { buildCallListDocument } from '@/utils/documents/callListDocument';

import { buildAccount, buildSchool, TODAY } from '../support/accounts';
import { buildCase, buildPriorityItem } from '../support/cases';
import { filterShownButtons } from '../support/interactions';
import { buildCountedPage, buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function renderPriority(overrides = {}, role = 'admin') {
  mockApi
    .onGet(/^\/analysis\/follow-up/)
    .reply(200, buildCountedPage([buildPriorityItem(overrides)]));
  mockApi.onGet(/^\/cases\/counts/).reply(200, { open_count: 38, due_count: 6 });
  mockApi.onGet(/^\/classes/).reply(200, buildPage([]));
  const params = { schoolId: 'school-1' };
  return renderScreen(FollowUpPriorityScreen, { params, account: buildAccount(role) });
}

it('shows the number of open and due cases', async () => {
  renderPriority();

  expect(await screen.findByText('38 open cases · 6 due today')).toBeOnTheScreen();
});

it.each([
  [{ code: 'consecutive_absence', day_count: 4 }, 'Absent 4 days in a row'],
  [{ code: 'missed_days', day_count: 5.5 }, 'Missed 5.5 of the last 10 days'],
  [{ code: 'excused_days', day_count: 2 }, '2 days excused'],
  [{ code: 'open_case', trigger: 'concern' }, 'Concern reported by a teacher'],
  [{ code: 'low_window_rate', rate: 62, window_days: 14 }, '62.0% attendance over 14 days'],
  [{ code: 'rate_drop', points: 21.3 }, 'Down 21 points from earlier this term'],
  [{ code: 'over_age', year_count: 2 }, '2 years older than the class'],
])('describes the reason %j', async (reason, expectedText) => {
  renderPriority({ reasons: [{ code: 'from_a_newer_server' }, reason] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('uses the French feminine form for a girl', async () => {
  usePreferencesStore.setState({ language: 'fr' });
  renderPriority({ last_attended_date: '2027-02-03' });

  expect(await screen.findByText('Pas revue depuis le mercredi 3 février')).toBeOnTheScreen();
});

it.each([
  [{}, 'No follow-up yet'],
  [{ follow_up: { last_note_at: '2027-02-23T14:10:00Z' } }, 'Followed up Tue 23 Feb'],
  [{ next_step: { date: '2027-02-26', action: null, is_due: false } }, 'Next step Fri 26 Feb'],
  [{ next_step: { date: TODAY, action: 'home_visit', is_due: true } }, 'Home visit due today'],
  [{ case: buildCase({ assignee_member_id: 'member-admin' }) }, 'You'],
])('shows the follow-up status %j', async (overrides, expectedText) => {
  renderPriority(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['checkbox', 'Mine', /assignee_member_id=member-admin/, 'Nothing matches'],
  ['checkbox', 'Due', /follow_up=due/, 'Nothing matches'],
  ['tab', 'Away', /group=away/, 'Nobody is away'],
])('sends the %s %s to the server', async (role, name, parameter, expectedText) => {
  mockApi.onGet(parameter).reply(200, buildCountedPage([]));
  const { user } = renderPriority();

  await user.press(screen.getByRole(role, { name }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('offers an official neither cases nor the call list', async () => {
  renderPriority({ can_work_on_case: false }, 'official');
  await screen.findByText('Fatou Diallo');

  expect(screen.queryAllByRole('tab')).toEqual([]);
  expect(filterShownButtons('printing.open')).toEqual([]);
});

it('prints the family’s phone, and no step that a confidential note could have set', () => {
  const printItem = (overrides) =>
    buildCallListDocument({
      school: buildSchool(),
      items: [buildPriorityItem(overrides)],
      today: TODAY,
      updatedAt: 0,
    }).html;

  const html = printItem({ next_step: { date: TODAY, action: 'referral', is_due: true } });

  expect(html).toContain('+221 77 123 45 67');
  expect(html).toBe(printItem({}));
});
