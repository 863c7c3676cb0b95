import { act, screen } from '@testing-library/react-native';

import { PupilActionsButton } from '@/components/pupils/PupilActionsButton';
import { cancelConfirmation } from '@/stores/confirmationStore';

import { TODAY } from '../support/accounts';
import { buildClass, buildPupil } from '../support/classes';
import { pressButton, selectRadio } from '../support/interactions';
import { buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function submitClassChange(pupil, { actionName, fieldName, submitName }) {
  const classes = [buildClass(), buildClass({ id: 'class-2', name: '6e B' })];
  mockApi.onGet(/^\/classes/).reply(200, buildPage(classes));
  mockApi.onGet(/conflicting-records/).reply(200, buildPage([]));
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

async function withdrawAfterAbsences(dayCount) {
  const days = Array.from({ length: dayCount }, (_, index) => ({
    date: `2027-02-${15 + index}`,
    class_id: 'class-1',
    class_name: '6e A',
    record_count: 3,
    absent_count: 2,
  }));
  mockApi.onGet(/conflicting-records/).reply(200, buildPage(days));
  mockApi.onPost(/withdrawal/).reply(200, buildPupil());
  const { user } = renderScreen(() => <PupilActionsButton pupil={buildPupil()} />);
  for (const name of ['Manage pupil', /Withdraw from school/, /^Reason:/]) {
    await pressButton(user, name);
  }
  await selectRadio(user, 'Transfer');
  await pressButton(user, 'Withdraw');
  await screen.findByText('Remove Fatou from these rolls?');
  return user;
}

it('shows the records that a withdrawal contradicts, and sums the later days', async () => {
  await withdrawAfterAbsences(6);

  expect(
    screen.getByText(/Mon 15 Feb · 3 rolls · 2 absences.*18–20 Feb · 9 rolls · 6 absences/),
  ).toBeOnTheScreen();
});

it.each([
  ['Delete these marks', true],
  ['Keep them', false],
])('answers "%s" with delete_records=%s', async (buttonName, delete_records) => {
  const user = await withdrawAfterAbsences(1);

  await pressButton(user, buttonName);

  await screen.findByText(/withdrawn$/);
  expect(listRequestBodies('post')).toMatchObject([{ delete_records }]);
});

it('withdraws nobody when the proposal is dismissed', async () => {
  await withdrawAfterAbsences(1);

  await act(async () => cancelConfirmation());

  expect(mockApi.history.post).toEqual([]);
});
