import { screen } from '@testing-library/react-native';

import { MonthlyReturnActions } from '@/components/reports/printing/MonthlyReturnActions';

import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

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
