import { screen, waitFor } from '@testing-library/react-native';
import * as localization from 'expo-localization';

import { CreateSchoolScreen } from '@/app/onboarding/CreateSchoolScreen';

import { pickDateTime, pressButton, selectRadio } from '../../support/interactions';
import { listRequestBodies, mockApi } from '../../support/mockApi';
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

it('sends the school’s phone and the choice to count by day', async () => {
  mockApi.onPost('/schools').reply(() => new Promise(() => {}));
  const { user } = renderCreateSchool();
  await user.paste(screen.getByLabelText('School name'), 'Institut du Fleuve');
  await user.paste(screen.getByLabelText('City'), 'Kinshasa');
  await user.paste(screen.getByLabelText(/^School phone/), '0991 234 567');
  await pickDateTime(user, 'First day of term', '2027-01-04');
  await pickDateTime(user, 'Last day of term', '2027-03-27');
  await selectRadio(user, 'Day');

  await pressButton(user, 'Create school');

  await waitFor(() =>
    expect(listRequestBodies('post')).toMatchObject([
      { phone: '0991 234 567', alert_count_unit: 'day' },
    ]),
  );
});
