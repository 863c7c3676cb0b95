import { screen, waitFor } from '@testing-library/react-native';

import { NewYearScreen } from '@/app/screens/pupils/classes/NewYearScreen';

import { buildClass, buildPupil } from '../../support/classes';
import { pressButton, selectRadio } from '../../support/interactions';
import { buildPage, listRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

function renderNewYear(classListStatus = 200) {
  const pupils = [buildPupil(), buildPupil({ id: 'pupil-2', first_name: 'Awa', last_name: 'Sy' })];
  mockApi.onGet('/classes/class-1').reply(200, buildClass());
  mockApi.onGet(/^\/classes\?/).reply(classListStatus, buildPage([buildClass()]));
  mockApi.onGet(/^\/pupils/).reply(200, buildPage(pupils));
  mockApi.onPost('/classes/class-1/promotion').networkError();
  return renderScreen(NewYearScreen, { params: { classId: 'class-1' } });
}

async function submitNewYear(user) {
  await pressButton(user, 'Continue');
  await pressButton(user, 'End the year');
}

it('requires next year’s class while a pupil moves up', async () => {
  const { user } = renderNewYear();

  await submitNewYear(user);

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

it('offers Retry instead of a new class when the class list fails', async () => {
  const { user } = renderNewYear(502);

  await pressButton(user, 'Continue');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('withdraws a graduating class with each pupil’s reason', async () => {
  const { user } = renderNewYear();
  await selectRadio(user, 'Graduates');
  await pressButton(user, /SY Awa/);
  await selectRadio(user, 'Drops out');

  await submitNewYear(user);

  await waitFor(() => expect(mockApi.history.post).toHaveLength(1));
  expect(listRequestBodies('post')[0]).toEqual({
    moves: [],
    withdrawals: [
      { pupil_id: 'pupil-1', reason: 'graduation' },
      { pupil_id: 'pupil-2', reason: 'dropout' },
    ],
  });
});
