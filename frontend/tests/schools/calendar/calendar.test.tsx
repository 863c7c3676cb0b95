import { act, screen } from '@testing-library/react-native';

import { CalendarPeriodFormScreen } from '@/app/screens/schools/calendar/CalendarPeriodFormScreen';
import { CalendarScreen } from '@/app/screens/schools/calendar/CalendarScreen';
import { CalendarNotice } from '@/components/schools/calendar/CalendarNotice';
import { cancelConfirmation } from '@/stores/confirmationStore';

import { buildAccount } from '../../support/accounts';
import {
  advanceTime,
  filterShownButtons,
  pickDateTime,
  pressButton,
} from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildCalendarPeriod, mockCalendar } from '../../support/timetable';

const PAST_TERM = buildCalendarPeriod('Term 1', '2026-10-05', '2026-12-19');
const STRIKE = buildCalendarPeriod('Strike', '2027-02-24', '2027-02-26');

function renderNotice(role) {
  renderScreen(() => <CalendarNotice schoolId="school-1" />, { account: buildAccount(role) });
}

it('shows today’s closure and its last day', async () => {
  mockCalendar({ closures: [STRIKE] });

  renderNotice('teacher');

  expect(await screen.findByText(/^Strike\. .* Friday 26 February\.$/)).toBeOnTheScreen();
});

it.each([
  ['admin', 1],
  ['official', 0],
])('after the last term, shows the %s %i prompts for the next', async (role, expectedCount) => {
  mockCalendar({ terms: [PAST_TERM], closures: [STRIKE] });

  renderNotice(role);

  await screen.findByText(/closed/);
  expect(screen.queryAllByRole('button', { name: 'Add the next term' })).toHaveLength(
    expectedCount,
  );
});

it('shows the week of the current term', async () => {
  mockCalendar();

  renderScreen(CalendarScreen);

  expect(await screen.findByText('Week 8 of 12')).toBeOnTheScreen();
});

it('lists past terms on request', async () => {
  mockCalendar({ terms: [PAST_TERM] });
  const { user } = renderScreen(CalendarScreen);

  await pressButton(user, 'Show past dates (1)');

  expect(screen.getByText('5 Oct – 19 Dec 2026')).toBeOnTheScreen();
});

it('ends a new closure on its first day by default', async () => {
  mockCalendar();
  const { user } = renderScreen(CalendarPeriodFormScreen, { params: { kind: 'closures' } });

  await pickDateTime(user, 'First day', '2027-03-10');

  expect(await screen.findByRole('button', { name: 'Last day: 10 March 2027' })).toBeOnTheScreen();
});

it('offers no deletion of the only term', async () => {
  mockCalendar();

  renderScreen(CalendarPeriodFormScreen, { params: { kind: 'terms', periodId: 'Term 2' } });

  await screen.findByDisplayValue('Term 2');
  expect(filterShownButtons('calendar.terms.delete')).toEqual([]);
});

it('saves no closure when the proposal to delete its rolls is dismissed', async () => {
  const coveredRolls = { ...STRIKE, class_name: '6e A', roll_count: 3, absent_count: 0 };
  mockApi.onGet(/covered-rolls/).reply(200, buildPage([coveredRolls]));
  mockCalendar({ closures: [STRIKE] });
  const params = { kind: 'closures', periodId: STRIKE.id };
  await pressButton(renderScreen(CalendarPeriodFormScreen, { params }).user, 'Save');
  await screen.findByText(/^6e A.*3 rolls/);

  act(cancelConfirmation);
  await advanceTime();

  expect(mockApi.history.patch).toEqual([]);
});
