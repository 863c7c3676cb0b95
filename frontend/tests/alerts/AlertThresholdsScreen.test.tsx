import { screen } from '@testing-library/react-native';

import { AlertThresholdsScreen } from '@/app/screens/alerts/AlertThresholdsScreen';

import { pressButton, selectRadio } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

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
