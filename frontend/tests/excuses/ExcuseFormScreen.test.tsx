import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/stack';
import { ExcuseFormScreen } from '@/app/screens/excuses/ExcuseFormScreen';

import { buildAccount, TODAY } from '../support/accounts';
import { buildAbsence, buildExcuse, listWriteRequests, mockPupilHistory } from '../support/history';
import { pickDateTime } from '../support/interactions';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

async function renderParentForm(params = {}, absences = [buildAbsence()]) {
  mockPupilHistory({ absences });
  mockApi.onGet(/^\/slots/).reply(200, buildPage([]));
  mockApi.onPost('/excuses').reply(201, buildExcuse());
  const { user } = renderScreen((props) => props.route.params && <ExcuseFormScreen {...props} />, {
    account: buildAccount('parent'),
  });
  const action = StackActions.push('ScreenUnderTest', { pupilId: 'pupil-1', ...params });
  act(() => navigationRef.dispatch(action));
  await screen.findByLabelText('Your note');
  return user;
}

async function sendIllnessNote(user) {
  await user.press(screen.getByText('Illness'));
  await user.press(screen.getByText('Send to the school'));
}

async function findSentBody() {
  await screen.findByText('Your note was sent to the school.');
  return listWriteRequests()[0].body;
}

it('sends a suggested reason for today', async () => {
  await sendIllnessNote(await renderParentForm());

  expect(await findSentBody()).toEqual({
    id: expect.any(String),
    pupil_id: 'pupil-1',
    start_date: TODAY,
    end_date: TODAY,
    slot_id: null,
    note: 'Illness',
  });
});

it('proposes the latest run of absences that has no note', async () => {
  const unexplainedAbsences = ['2027-02-22', '2027-02-19', '2027-02-16'].map((date) =>
    buildAbsence({ date }),
  );
  const user = await renderParentForm({}, [
    buildAbsence({ excuses: [buildExcuse()] }),
    ...unexplainedAbsences,
  ]);

  await sendIllnessNote(user);

  expect(await findSentBody()).toMatchObject({ start_date: '2027-02-19', end_date: '2027-02-22' });
});

it('moves the last day when the first day passes it', async () => {
  const user = await renderParentForm();
  await user.press(screen.getByText('Longer'));

  await pickDateTime(user, 'First day', '2027-03-08');
  await sendIllnessNote(user);

  expect(await findSentBody()).toMatchObject({ start_date: '2027-03-08', end_date: '2027-03-08' });
});

it('ignores the last day after a change from a range to a day', async () => {
  const user = await renderParentForm();
  await user.press(screen.getByText('Longer'));
  await pickDateTime(user, 'Last day', '2027-03-08');

  await user.press(screen.getByText('A day'));
  await sendIllnessNote(user);

  expect(await findSentBody()).toMatchObject({ end_date: TODAY });
});

it('offers a missed lesson that is no longer on the timetable', async () => {
  const user = await renderParentForm();
  await user.press(screen.getByText('A lesson'));

  await user.press(await screen.findByText('Mathematics'));
  await sendIllnessNote(user);

  expect(await findSentBody()).toMatchObject({ slot_id: 'slot-1' });
});

it('asks for the lesson again after the date changes', async () => {
  const user = await renderParentForm({ slotId: 'slot-1' });

  await pickDateTime(user, 'Date', '2027-02-24');
  await sendIllnessNote(user);

  expect(await screen.findByText('Choose a lesson.')).toBeOnTheScreen();
});

it('requires a note from a parent', async () => {
  const user = await renderParentForm();

  await user.press(screen.getByText('Send to the school'));

  expect(await screen.findByText('Choose a reason or write a few words.')).toBeOnTheScreen();
  expect(listWriteRequests()).toEqual([]);
});

it('keeps the note when the server cannot be reached', async () => {
  const user = await renderParentForm();
  mockApi.onPost('/excuses').networkError();

  await sendIllnessNote(user);

  await screen.findByText('The server cannot be reached. Check your connection.');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Illness');
});
