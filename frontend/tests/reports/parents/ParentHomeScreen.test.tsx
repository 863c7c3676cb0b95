import { screen } from '@testing-library/react-native';

import { ParentHomeScreen } from '@/app/tabs/ParentHomeScreen';

import { buildAccount } from '../../support/accounts';
import { buildChild, buildExcuse } from '../../support/history';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

const CHILDREN_PATH = /^\/me\/children/;

function renderParentHome(children) {
  mockApi.onGet(CHILDREN_PATH).reply(200, buildPage(children));
  renderScreen(ParentHomeScreen, { account: buildAccount('parent') });
}

it.each([
  [{}, 'No absences this week'],
  [{ week_absent_count: 20 }, '20 lessons missed this week'],
  [{ week_days: [] }, 'No roll taken yet this week'],
  [{ absent_since_date: '2027-02-04' }, 'Absent since 4 Feb'],
  [{ withdrawn: true }, 'Has left the school'],
  [{ withdrawn: true, expected_return_date: '2027-03-18' }, 'On leave until 18 March 2027'],
])('summarizes the week of a child with %j', async (overrides, expectedText) => {
  renderParentHome([buildChild(overrides)]);

  expect(await screen.findByText(`6e A · ${expectedText}`)).toBeOnTheScreen();
});

it('shows a notice for an open alert', async () => {
  renderParentHome([buildChild({ open_alert_kinds: ['repeated_absence'] })]);

  expect(
    await screen.findByText('Repeated absence. The school would like to talk with you.'),
  ).toBeOnTheScreen();
});

it('shows an empty state to a parent with no linked child', async () => {
  renderParentHome([]);

  expect(await screen.findByText(/Ask the office at Collège Baobab/)).toBeOnTheScreen();
});

it('says which note was declined, with the year of another year’s date', async () => {
  const excuse = buildExcuse({ start_date: '2026-02-24', end_date: '2026-02-25' });
  renderParentHome([buildChild({ declined_excuses: [excuse] })]);

  expect(await screen.findByText('Your note for 24–25 Feb 2026 was declined.')).toBeOnTheScreen();
});

it('distinguishes one excused lesson from an excused day', async () => {
  const day = { date: '2027-02-25', status: 'excused', absent_count: 1, is_partly_excused: true };
  renderParentHome([buildChild({ week_days: [day] })]);

  expect(await screen.findByLabelText(/: Part day, excused$/)).toBeOnTheScreen();
});
