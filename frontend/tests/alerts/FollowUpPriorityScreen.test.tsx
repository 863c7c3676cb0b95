import { screen } from '@testing-library/react-native';

import { FollowUpPriorityScreen } from '@/app/screens/alerts/FollowUpPriorityScreen';
import { usePreferencesStore } from '@/stores/preferencesStore';

import { buildAlertPupil } from '../support/alerts';
import { buildCountedPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function renderPriority(overrides = {}) {
  const item = {
    pupil_id: 'pupil-1',
    pupil: buildAlertPupil(),
    reasons: [{ code: 'consecutive_absence', day_count: 4 }],
    follow_up: null,
    ...overrides,
  };
  mockApi.onGet(/^\/analysis\/follow-up-priority/).reply(200, buildCountedPage([item]));
  return renderScreen(FollowUpPriorityScreen, { params: { schoolId: 'school-1' } });
}

it.each([
  [{ code: 'consecutive_absence', day_count: 4 }, 'Absent 4 days in a row'],
  [{ code: 'low_window_rate', rate: 62, window_days: 14 }, '62.0% attendance over 14 days'],
  [{ code: 'rate_drop', points: 21.3 }, 'Down 21 points from earlier this term'],
  [{ code: 'over_age', year_count: 2 }, '2 years older than the class'],
])('puts the reason %j in words', async (reason, expectedText) => {
  renderPriority({ reasons: [reason] });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('uses the French feminine form for a girl', async () => {
  usePreferencesStore.setState({ language: 'fr' });
  renderPriority();

  expect(await screen.findByText('Absente 4 jours d’affilée')).toBeOnTheScreen();
});

it.each([
  [{}, 'No follow-up this term'],
  [{ last_note_at: '2027-02-23T14:10:00Z' }, 'Followed up Tue 23 Feb'],
  [{ next_follow_up: { date: '2027-02-26', is_due: false } }, 'Next step Fri 26 Feb'],
  [{ next_follow_up: { date: '2027-02-24', is_due: true } }, 'Follow-up due Wed 24 Feb'],
])('shows the follow-up status %j', async (followUp, expectedText) => {
  renderPriority({ follow_up: followUp });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('asks the server for the girls’ ranking', async () => {
  mockApi.onGet(/gender=F/).reply(200, buildCountedPage([]));
  const { user } = renderPriority({ pupil: buildAlertPupil({ gender: 'M' }) });

  await user.press(screen.getByRole('checkbox', { name: 'Girls' }));

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});
