import { screen } from '@testing-library/react-native';

import { ExcuseReviewScreen } from '@/app/screens/excuses/ExcuseReviewScreen';
import { TAP_GUARD_DURATION_MS } from '@/stores/tapGuardStore';

import { buildExcuse } from '../support/history';
import { advanceTime, isTapGuardActive, pressButtons, receiveEvent } from '../support/interactions';
import { buildPage, delayHandler, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function acceptNote(end_date, { listDelayMs = 0, decisionDelayMs = 0 } = {}) {
  const excuse = buildExcuse({ start_date: '2027-02-01', end_date });
  mockApi.onGet(/^\/excuses/).reply(delayHandler(() => [200, buildPage([excuse])], listDelayMs));
  mockApi.onPatch('/excuses/excuse-1').reply(delayHandler(() => [200, excuse], decisionDelayMs));
  const { user } = renderScreen(ExcuseReviewScreen);
  await advanceTime(listDelayMs + TAP_GUARD_DURATION_MS);
  await pressButtons(user, 'Accept');
  return user;
}

it.each([
  ['2027-02-14', 1],
  ['2027-02-15', 0],
])(
  'answers one tap on a note from 1 February to %s with %i requests',
  async (endDate, expectedCount) => {
    await acceptNote(endDate);

    expect(mockApi.history.patch).toHaveLength(expectedCount);
  },
);

it('accepts a long note after the confirmation', async () => {
  const user = await acceptNote('2027-02-15');

  await pressButtons(user, 'Excuse the whole period');

  expect(listRequestBodies('patch')).toEqual([{ state: 'accepted', expected_state: 'pending' }]);
});

it('shows the year of a date in another year', async () => {
  await acceptNote('2028-02-02');

  expect(screen.getAllByText(/2028/)).not.toEqual([]);
});

it('ignores taps while the next note moves up', async () => {
  await acceptNote('2027-02-01');

  expect(isTapGuardActive()).toBe(true);
});

it('ignores taps when a live event reloads the list before the decision’s response', async () => {
  await acceptNote('2027-02-01', { decisionDelayMs: 5000 });

  await receiveEvent('excuses');

  expect(isTapGuardActive()).toBe(true);
});

it('ignores taps after a reload that a live event restarted', async () => {
  await acceptNote('2027-02-01', { listDelayMs: 2000 });
  await receiveEvent('excuses');

  await advanceTime(2000);

  expect(isTapGuardActive()).toBe(true);
});

it('accepts taps when a live event reloads the list after the decision', async () => {
  await acceptNote('2027-02-01');
  await advanceTime(TAP_GUARD_DURATION_MS);

  await receiveEvent('excuses');

  expect(isTapGuardActive()).toBe(false);
});
