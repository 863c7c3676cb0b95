import { fireEvent, screen } from '@testing-library/react-native';
import * as localization from 'expo-localization';

import { CreateSchoolScreen } from '@/app/onboarding/CreateSchoolScreen';
import { listCountryOptions } from '@/utils/countries';

import { mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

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
  for (const [label, date] of [
    ['First day of term', '2027-01-04'],
    ['Last day of term', '2027-01-03'],
  ]) {
    await user.press(screen.getByRole('button', { name: `${label}: Choose` }));
    fireEvent.changeText(screen.getByLabelText(`${label} picker`), date);
  }

  await user.press(screen.getByRole('button', { name: 'Create school' }));

  expect(await screen.findByText('The term cannot end before it starts.')).toBeOnTheScreen();
});

it('lists African countries first, in the reader’s language', () => {
  const labels = listCountryOptions('fr').map(({ label }) => label);

  expect(labels[0]).toBe('Afrique du Sud');
  expect(labels[labels.indexOf('Zimbabwe') + 1]).toBe('Afghanistan');
});

it.each(['en', 'fr'])('gives each country a distinct name in %s', (language) => {
  const labels = listCountryOptions(language).map(({ label }) => label);

  expect(new Set(labels).size).toBe(labels.length);
});
