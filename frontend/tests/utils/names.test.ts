import { getGreetingName, matchesSearch } from '@/utils/formatting/names';

it.each([
  ['Mariama Ndiaye', 'Mariama'],
  ['Mme Diallo', 'Mme Diallo'],
  ['M. Sarr', 'M. Sarr'],
])('greets %s as %s', (displayName, expectedName) => {
  expect(getGreetingName(displayName)).toBe(expectedName);
});

it.each(['aissatou', 'NDIAYE', 'aïssa n’dia'])(
  'matches N’DIAYE Aïssatou with the search "%s"',
  (search) => {
    expect(matchesSearch('N’DIAYE Aïssatou', search)).toBe(true);
  },
);
