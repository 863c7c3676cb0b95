import { screen } from '@testing-library/react-native';

import { PupilActionsButton } from '@/components/pupils/PupilActionsButton';

import { TODAY } from '../support/accounts';
import { buildClass, buildPupil } from '../support/classes';
import { pressButton, selectRadio } from '../support/interactions';
import { buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function submitClassChange(pupil, { actionName, fieldName, submitName }) {
  const classes = [buildClass(), buildClass({ id: 'class-2', name: '6e B' })];
  mockApi.onGet(/^\/classes/).reply(200, buildPage(classes));
  mockApi.onAny(/^\/pupils/).reply(200, buildPupil({ class_name: '6e B' }));
  const { user } = renderScreen(() => <PupilActionsButton pupil={pupil} />);
  for (const name of ['Manage pupil', actionName, fieldName]) {
    await pressButton(user, name);
  }
  await selectRadio(user, /6e B/);
  await user.press(screen.getAllByRole('button', { name: submitName }).at(-1));
  await screen.findByText('Fatou is now in 6e B');
}

it('moves a pupil to another class from today', async () => {
  await submitClassChange(buildPupil(), {
    actionName: 'Move to another class',
    fieldName: /^New class:/,
    submitName: 'Move',
  });

  expect(listRequestBodies('patch')[0]).toEqual({
    class_id: 'class-2',
    enrollment_start_date: TODAY,
  });
});

it('re-enrols a withdrawn pupil from today', async () => {
  await submitClassChange(buildPupil({ withdrawn: true, withdrawal_date: '2027-02-01' }), {
    actionName: 'Re-enrol',
    fieldName: /^Class:/,
    submitName: 'Re-enrol',
  });

  expect(listRequestBodies('post')[0]).toEqual({ class_id: 'class-2', date: TODAY });
});
