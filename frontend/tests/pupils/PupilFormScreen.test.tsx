import { screen, waitFor } from '@testing-library/react-native';

import { PupilFormScreen } from '@/app/screens/pupils/PupilFormScreen';

import { buildClass, buildPupil } from '../support/classes';
import { pickDateTime, pressButton, pressButtons, selectRadio } from '../support/interactions';
import { buildLinkedPupil } from '../support/members';
import { buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function submitPupil(phone = '', namesakes = []) {
  mockApi.onGet(/^\/pupils\?/).reply(200, buildPage(namesakes));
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

it('asks before adding a pupil with the name and birth date of another', async () => {
  await submitPupil('', [buildPupil()]);

  expect(await screen.findByText('Is this pupil already here?')).toBeOnTheScreen();
  expect(mockApi.history.post).toEqual([]);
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

describe('a parent phone that a sibling shares', () => {
  async function savePhone(phone) {
    const pupil = buildPupil({ id: 'pupil-1', parent_phone: '+221771234567' });
    mockApi.onGet(/^\/classes/).reply(200, buildPage([buildClass()]));
    mockApi.onGet('/pupils/pupil-1').reply(200, pupil);
    mockApi
      .onGet('/pupils/pupil-1/siblings')
      .reply(200, buildPage([buildLinkedPupil({ id: 'pupil-2', first_name: 'Omar' })]));
    mockApi.onPatch().reply(() => new Promise(() => {}));
    const { user } = renderScreen(PupilFormScreen, { params: { pupilId: 'pupil-1' } });
    await user.paste(await screen.findByLabelText('Parent’s phone'), phone);
    await pressButtons(user, 'Save');
    return user;
  }

  it.each([
    ['77 765 43 21', 'Change for all', ['pupil-2']],
    ['77 765 43 21', 'Only for Fatou', []],
    ['', 'Remove for all', ['pupil-2']],
  ])('is set to "%s" with the answer "%s"', async (phone, answer, expectedIds) => {
    const user = await savePhone(phone);

    await pressButtons(user, answer);

    expect(listRequestBodies('patch')).toMatchObject([{ sibling_ids: expectedIds }]);
  });

  it('is saved without a question when only its spacing changes', async () => {
    await savePhone('771234567');

    expect(listRequestBodies('patch')).toMatchObject([{ sibling_ids: [] }]);
  });
});
