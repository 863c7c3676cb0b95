import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { AbsentPupilsScreen } from '@/app/screens/reports/dashboard/AbsentPupilsScreen';

import { TODAY } from '../../support/accounts';
import { pressButton } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

const MOTHER = { name: 'Mame Ba', phone: '+221770001122' };
const FATHER = { name: 'Omar Ba', phone: '+221770003344' };

function renderAbsentPupil(overrides = {}, date = TODAY) {
  const pupil = {
    pupil_id: 'pupil-1',
    first_name: 'Awa',
    last_name: 'Ba',
    class_name: '6e A',
    record_count: 4,
    absent_count: 1,
    explanation: 'unexplained',
    parent_contacts: [MOTHER],
    ...overrides,
  };
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  mockApi.onGet(/^\/dashboard\/absences/).reply(200, { ...buildPage([pupil]), date });
  return renderScreen(AbsentPupilsScreen, { params: { schoolId: 'school-1' } });
}

it('dials a family’s only number', async () => {
  const { user } = renderAbsentPupil();

  await pressButton(user, 'Call the family of Awa Ba');

  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${MOTHER.phone}`);
});

it('asks which of several numbers to dial', async () => {
  const { user } = renderAbsentPupil({ parent_contacts: [MOTHER, FATHER] });

  await pressButton(user, 'Call the family of Awa Ba');
  await pressButton(user, /Omar Ba/);

  expect(Linking.openURL).toHaveBeenLastCalledWith(`tel:${FATHER.phone}`);
});

it('disables Call for a family that has no number', async () => {
  renderAbsentPupil({ parent_contacts: [] });

  expect(await screen.findByRole('button', { name: 'No number' })).toBeDisabled();
});

it('offers to open a parent’s pending note', async () => {
  renderAbsentPupil({ explanation: 'note_pending' });

  expect(await screen.findByRole('button', { name: 'Read note about Awa Ba' })).toBeVisible();
});

it('shows the date of a list that is not today’s', async () => {
  renderAbsentPupil({}, '2027-02-24');

  expect(await screen.findByText('Absent on 24 Feb')).toBeVisible();
});
