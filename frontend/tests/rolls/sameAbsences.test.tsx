import { screen } from '@testing-library/react-native';

import { pressButtons, pressCheckboxes } from '../support/interactions';
import { buildRollSummary, buildRosterGroup, LAST_WEEK, listUploads } from '../support/rolls';
import { renderRoll } from '../support/rollScreens';

const LABEL = /^Same absences as the last lesson/;

function buildEarlierRoll(slotId, absentPupilId, overrides = {}) {
  return buildRollSummary({
    slot_id: slotId,
    start: '09:00',
    absent_pupil_ids: [absentPupilId],
    ...overrides,
  });
}

it('copies the absences of each group’s last lesson', async () => {
  const { user } = await renderRoll({
    groups: [buildRosterGroup('Spanish', ['Awa', 'Binta']), buildRosterGroup('German', ['Coumba'])],
    rolls: [
      buildEarlierRoll('first', 'Binta', { start: '08:00' }),
      buildEarlierRoll('Spanish', 'Awa', { group_id: 'Spanish' }),
      buildEarlierRoll('German', 'Coumba', { group_id: 'German' }),
    ],
  });

  await pressCheckboxes(user, LABEL);
  await pressButtons(user, 'Submit roll');

  expect(listUploads()[0].records.map(({ pupil_id }) => pupil_id)).toEqual(['Awa', 'Coumba']);
});

it('reverts the copied absences on a second tap, and keeps the other marks', async () => {
  const { user } = await renderRoll({ rolls: [buildEarlierRoll('first', 'Awa')] });
  await pressButtons(user, /Binta/);

  await pressCheckboxes(user, LABEL, LABEL);
  await pressButtons(user, 'Submit roll');

  expect(listUploads()[0].records).toEqual([{ pupil_id: 'Binta', status: 'absent' }]);
});

it('names the date of absences from an earlier day', async () => {
  await renderRoll({ rolls: [buildEarlierRoll('first', 'Awa', { date: LAST_WEEK })] });

  expect(screen.getByRole('checkbox', { name: 'Same absences as on 18 Feb (1)' })).toBeVisible();
});
