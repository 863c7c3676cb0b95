import { screen, waitFor } from '@testing-library/react-native';

import { PupilFormScreen } from '@/app/screens/pupils/PupilFormScreen';

import { buildClass, buildPupil } from '../support/classes';
import { pickDateTime, pressButton, selectRadio } from '../support/interactions';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function submitPupil(phone = '') {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass()]));
  const { user } = renderScreen(PupilFormScreen, { params: { classId: 'class-1' } });
  await user.paste(screen.getByLabelText('First name'), 'Fatou');
  await user.paste(screen.getByLabelText('Last name'), 'Diallo');
  await selectRadio(user, 'Girl');
  await pickDateTime(user, 'Date of birth', '2014-04-03');
  await user.paste(screen.getByLabelText('Parent’s phone'), phone);
  await pressButton(user, 'Save and add another');
}

it('starts an empty form in the same class after a save', async () => {
  mockApi.onPost('/pupils').reply(201, buildPupil());

  await submitPupil();

  await waitFor(() => expect(screen.getByLabelText('First name')).toHaveDisplayValue(''));
  expect(screen.getByRole('button', { name: 'Class: 6e A' })).toBeOnTheScreen();
});

it('sends no request for an incomplete phone number', async () => {
  await submitPupil('77 123 45');

  expect(await screen.findByText(/^This number is incomplete/)).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
});

it('keeps the input when the save fails', async () => {
  mockApi.onPost('/pupils').networkError();

  await submitPupil();

  await screen.findByText(/^The server cannot be reached/);
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Fatou');
});
