import { screen } from '@testing-library/react-native';

import { DashboardHomeScreen } from '@/app/tabs/DashboardHomeScreen';
import { MonthlyReturnActions } from '@/components/reports/printing/MonthlyReturnActions';

import { pressButton } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { buildDashboard } from '../../support/reports';

it.each([
  ['2027-03-14', 'February 2027'],
  ['2027-03-15', 'March 2027'],
])('on %s, proposes the return of %s', async (date, expected) => {
  jest.setSystemTime(new Date(`${date}T10:00:00Z`));
  mockApi.onGet().reply(200, buildPage([]));

  renderScreen(() => <MonthlyReturnActions onClose={jest.fn()} />);

  await screen.findByText('Export the return (CSV)');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('limits an admin’s return to the active school', async () => {
  mockApi.onGet(/^\/dashboard/).reply(200, buildDashboard());
  mockApi.onGet().reply(200, buildPage([]));
  const { user } = renderScreen(DashboardHomeScreen);

  await pressButton(user, 'Print or share');
  await user.press(await screen.findByRole('tab', { name: 'Monthly return' }));
  await screen.findByText('Export the return (CSV)');

  const request = mockApi.history.get.find(({ url }) => url.includes('district-return'));
  expect(request.url).toContain('school_id=school-1');
});
