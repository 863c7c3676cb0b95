import { screen } from '@testing-library/react-native';
import * as localization from 'expo-localization';

import { CreateSchoolScreen } from '@/app/onboarding/CreateSchoolScreen';

import { pickDateTime, pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

function renderCreateSchool() {
  jest
    .spyOn(localization, 'getLocales')
    .mockReturnValue([{ languageCode: 'en', regionCode: 'CD' }]);
  mockApi
    .onGet('/timezones?country=CD')
    .reply(200, { timezones: ['Africa/Kinshasa', 'Africa/Lubumbashi'] });
  return renderScreen(CreateSchoolScreen);
}

it('proposes the device’s country and its default time zone', async () => {
  renderCreateSchool();

  expect(await screen.findByRole('button', { name: 'Time zone: Kinshasa' })).toBeOnTheScreen();
  expect(screen.getByText('Democratic Republic of the Congo')).toBeOnTheScreen();
});

it('rejects a term that ends before it starts', async () => {
  const { user } = renderCreateSchool();
  await pickDateTime(user, 'First day of term', '2027-01-04');
  await pickDateTime(user, 'Last day of term', '2027-01-03');

  await pressButton(user, 'Create school');

  expect(await screen.findByText('The term cannot end before it starts.')).toBeOnTheScreen();
});
