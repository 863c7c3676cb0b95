import { screen } from '@testing-library/react-native';

import { filterShownButtons, pressButtons, setOnline } from '../support/interactions';
import { listSubmissions } from '../support/rollQueue';
import { buildEnrollment, listUploads } from '../support/rolls';
import { openRoll, renderRoll } from '../support/rollScreens';
import { buildSlot } from '../support/timetable';

const AWAY_PUPILS = [{ pupil_id: 'Awa', last_attended_date: '2027-02-12' }];

async function submitWholeClassAbsent(pupilCount) {
  const names = Array.from({ length: pupilCount }, (_, index) => `Awa${index}`);
  const { user } = await renderRoll({ enrollments: names.map((name) => buildEnrollment(name)) });
  await pressButtons(user, ...names.map((name) => `BA ${name}`), 'Submit roll');
  return { user };
}

it('proposes a lesson not held when all of 10 pupils are absent', async () => {
  await submitWholeClassAbsent(10);

  expect(filterShownButtons('rolls.notHeld.title')).toHaveLength(1);
  expect(listUploads()).toEqual([]);
});

it('uploads 10 absences after the teacher confirms them', async () => {
  const { user } = await submitWholeClassAbsent(10);

  await pressButtons(user, 'Yes, mark all 10 absent');

  expect(listUploads()[0].records).toHaveLength(10);
});

it('uploads a class of 9 absent pupils without a question', async () => {
  await submitWholeClassAbsent(9);

  expect(listUploads()).toHaveLength(1);
});

it('keeps an away pupil absent unless the teacher ticks her', async () => {
  const { user } = await renderRoll({ awayPupils: AWAY_PUPILS });

  await pressButtons(user, 'Submit roll', 'Confirm and submit');

  expect(listUploads()[0].records).toEqual([{ pupil_id: 'Awa', status: 'absent' }]);
});

it('uploads without a question when the away pupil is marked absent', async () => {
  const { user } = await renderRoll({ awayPupils: AWAY_PUPILS });

  await pressButtons(user, /Awa/, /Binta/, 'Submit roll');

  expect(listUploads()).toHaveLength(1);
});

it('asks once about a returned pupil across two offline rolls', async () => {
  const slots = [buildSlot(), buildSlot({ id: 'slot-2', start: '11:00', end: '12:00' })];
  const { user } = await renderRoll({ awayPupils: AWAY_PUPILS, slots });
  await setOnline(false);
  await pressButtons(user, 'Submit roll');
  await user.press(screen.getByRole('checkbox', { name: /Awa/ }));
  await pressButtons(user, 'Confirm and submit');

  await openRoll({ slotId: 'slot-2' });
  await pressButtons(user, 'Submit roll');

  expect(listSubmissions().map(({ statuses }) => statuses.Awa)).toEqual(['present', 'present']);
});
