import { screen } from '@testing-library/react-native';

import { DeletionRequestsScreen } from '@/app/screens/members/DeletionRequestsScreen';

import { buildDeletionRequest } from '../support/members';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

it.each([
  ['2027-02-25', 'Due 25 February 2027'],
  ['2027-02-24', 'Overdue since 24 February 2027'],
])('labels a request that is due on %s "%s"', async (dueDate, expectedLabel) => {
  const request = buildDeletionRequest({ due_date: dueDate });
  mockApi.onGet(/^\/deletion-requests/).reply(200, buildPage([request]));

  renderScreen(DeletionRequestsScreen);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
