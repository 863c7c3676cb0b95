import { screen } from '@testing-library/react-native';

import { AlertThresholdsScreen } from '@/app/screens/alerts/AlertThresholdsScreen';

import { pressButton, selectRadio } from '../support/interactions';
import { mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

function mockPreview(url, alertedCount) {
  mockApi.onGet(url).reply(200, {
    pupil_count: 1700,
    alerted_pupil_count: alertedCount,
    repeated_absence_count: alertedCount,
    low_rate_count: 0,
  });
}

beforeEach(() => {
  mockPreview(/^\/alert-preview.*alert_count_unit=day/, 96);
  mockPreview(/^\/alert-preview/, 912);
});

it('shows how many pupils the unsaved values would alert', async () => {
  const { user } = renderScreen(AlertThresholdsScreen);
  await screen.findByText(/Today, 912 pupils of 1,700/);

  await selectRadio(user, 'Day');

  expect(await screen.findByText(/Today, 96 pupils of 1,700/)).toBeOnTheScreen();
});

it.each(['', '0', '91', '1.5'])('refuses a period of "%s" days', async (text) => {
  const { user } = renderScreen(AlertThresholdsScreen);

  await user.paste(screen.getByLabelText('Period, in days'), text);
  await pressButton(user, 'Save');

  expect(await screen.findByText('Enter a whole number from 1 to 90.')).toBeOnTheScreen();
});

it('refuses more absent days than the period has', async () => {
  const { user } = renderScreen(AlertThresholdsScreen);

  await selectRadio(user, 'Day');
  await user.paste(screen.getByLabelText('Number of absences'), '15');
  await pressButton(user, 'Save');

  expect(await screen.findByText(/no alert could open/)).toBeOnTheScreen();
});
