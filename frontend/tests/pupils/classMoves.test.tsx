import { PupilFormScreen } from '@/app/screens/pupils/PupilFormScreen';
import { MovePupilSheet } from '@/components/pupils/EnrollmentSheets';

import { TODAY } from '../support/accounts';
import { buildClass, buildPupil } from '../support/classes';
import {
  getTranslation,
  pickDateTime,
  pressButton,
  pressButtons,
  selectRadio,
} from '../support/interactions';
import { buildPage, listRequestBodies, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

const PUPIL = buildPupil({ id: 'pupil-1' });

function mockConflictingDay(date) {
  const classes = [buildClass(), buildClass({ id: 'class-2', name: '6e B' })];
  const day = { date, class_id: 'class-1', class_name: '6e A', record_count: 3, absent_count: 3 };
  mockApi.onGet(/^\/classes/).reply(200, buildPage(classes));
  mockApi
    .onGet(`/pupils/pupil-1/conflicting-records?class_id=class-2&date=${date}`)
    .reply(200, buildPage([day]));
  mockApi.onGet('/pupils/pupil-1').reply(200, PUPIL);
  mockApi.onPatch().reply(() => new Promise(() => {}));
}

it('deletes the old class’s records from the date of a backdated move', async () => {
  mockConflictingDay('2027-02-22');
  const { user } = renderScreen(() => <MovePupilSheet pupil={PUPIL} onClose={jest.fn()} />);
  await pressButton(user, /^New class:/);
  await selectRadio(user, /6e B/);
  await pickDateTime(user, getTranslation('pupils.enrollmentDate.label'), '2027-02-22');

  await pressButtons(user, 'Move', 'Delete these marks');

  expect(listRequestBodies('patch')).toEqual([
    { class_id: 'class-2', enrollment_start_date: '2027-02-22', delete_records: true },
  ]);
});

it('deletes today’s records when Edit pupil changes the class', async () => {
  mockConflictingDay(TODAY);
  const { user } = renderScreen(PupilFormScreen, { params: { pupilId: 'pupil-1' } });
  await pressButton(user, /^Class:/);
  await selectRadio(user, /6e B/);

  await pressButtons(user, 'Save', 'Delete these marks');

  expect(listRequestBodies('patch')).toEqual([{ class_id: 'class-2', delete_records: true }]);
});
