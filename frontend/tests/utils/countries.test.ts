import { listCountryOptions } from '@/utils/formatting/countries';

it('lists African countries first, in the reader’s language', () => {
  const labels = listCountryOptions('fr').map(({ label }) => label);

  expect(labels[0]).toBe('Afrique du Sud');
  expect(labels[labels.indexOf('Zimbabwe') + 1]).toBe('Afghanistan');
});

it.each(['en', 'fr'])('gives each country a distinct name in %s', (language) => {
  const labels = listCountryOptions(language).map(({ label }) => label);

  expect(new Set(labels).size).toBe(labels.length);
});
