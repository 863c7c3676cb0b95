import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PupilFormScreen } from '@/app/screens/pupils/PupilFormScreen';

import { buildClass, buildPupil } from '../classes/builders';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function submitPupil(phone = '') {
  mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass()]));
  const { user } = renderScreen(PupilFormScreen, { params: { classId: 'class-1' } });
  await user.paste(screen.getByLabelText('First name'), 'Fatou');
  await user.paste(screen.getByLabelText('Last name'), 'Diallo');
  await user.press(screen.getByRole('radio', { name: 'Girl' }));
  await user.press(screen.getByRole('button', { name: /^Date of birth/ }));
  fireEvent.changeText(screen.getByLabelText('Date of birth picker'), '2014-04-03');
  await user.paste(screen.getByLabelText('Parent’s phone'), phone);
  await user.press(screen.getByRole('button', { name: 'Save and add another' }));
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
