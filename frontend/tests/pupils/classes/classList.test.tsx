import { screen } from '@testing-library/react-native';

import { ClassFormScreen } from '@/app/screens/pupils/classes/ClassFormScreen';
import { ClassesScreen } from '@/app/tabs/ClassesScreen';

import { buildAccount, buildSchool } from '../../support/accounts';
import { buildClass } from '../../support/classes';
import { pressButton } from '../../support/interactions';
import { buildErrorBody, buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

beforeEach(() => {
  const classes = [
    buildClass({ is_own_class: true }),
    buildClass({ id: 'class-2', name: '6e B' }),
    buildClass({ id: 'class-3', name: '6e C', archived: true }),
  ];
  mockApi.onGet(/^\/classes/).reply(200, buildPage(classes));
});

it('shows a teacher only their own classes', async () => {
  renderScreen(ClassesScreen, { account: buildAccount('teacher') });

  expect(await screen.findByText(/^6e [ABC]$/)).toHaveTextContent('6e A');
});

it('shows an admin archived classes on their own tab', async () => {
  const { user } = renderScreen(ClassesScreen);

  await user.press(await screen.findByRole('tab', { name: 'Archived' }));

  expect(screen.getByText(/^6e [ABC]$/)).toHaveTextContent('6e C');
});

it('narrows a long list to one level', async () => {
  const classes = Array.from({ length: 12 }, (_, index) => {
    const level = index === 11 ? '6e' : '5e';
    return buildClass({ id: `class-${index}`, name: `${level} ${index}`, level });
  });
  mockApi.onGet(/^\/classes/).reply(200, buildPage(classes));
  const { user } = renderScreen(ClassesScreen);

  await user.press(await screen.findByRole('checkbox', { name: '6e' }));

  expect(screen.getByText(/^\de \d+$/)).toHaveTextContent('6e 11');
});

it('shows the server’s refusal of a duplicate name', async () => {
  const error = { fields: { name: 'class_name_taken' }, details: { name: '6E a' } };
  mockApi.onPost('/classes').reply(409, buildErrorBody('class_name_taken', error));
  const { user } = renderScreen(ClassFormScreen);

  await pressButton(user, '6e');
  await user.paste(screen.getByLabelText('Name'), '6E a ');
  await pressButton(user, 'Save');

  expect(await screen.findAllByText(/is already called 6E a/)).not.toEqual([]);
});

it.each([
  ['SN', '2026–2027'],
  ['KE', '2027'],
])('proposes the current school year of country %s', async (country, expectedYear) => {
  renderScreen(ClassFormScreen, { account: buildAccount('admin', buildSchool({ country })) });

  expect(
    await screen.findByRole('button', { name: `School year: ${expectedYear}` }),
  ).toBeOnTheScreen();
});
