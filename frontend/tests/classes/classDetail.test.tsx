import { screen } from '@testing-library/react-native';

import { ClassDetailScreen } from '@/app/screens/classes/ClassDetailScreen';

import { buildAccount } from '../support/accounts';
import { buildPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { buildClass, buildPupil } from './builders';

const PUPIL_NAME = /BA Aïssatou|DIALLO Fatou/;

function renderClassDetail(role, classOverrides = {}) {
  const pupils = [
    buildPupil({ id: 'pupil-2', first_name: 'Aïssatou', last_name: 'Ba' }),
    buildPupil({ risk: 'high' }),
  ];
  mockApi.onGet('/classes/class-1').reply(200, buildClass({ at_risk_count: 1, ...classOverrides }));
  mockApi.onGet(/^\/pupils/).reply(200, buildPage(pupils));
  return renderScreen(ClassDetailScreen, { params: { classId: 'class-1' }, account: buildAccount(role) });
}

function buildSlot(subject, overrides = {}) {
  const times = { weekday: 4, start: '08:00', end: '09:00', valid_from: null, valid_until: null };
  return { id: subject, subject, class_id: 'class-1', teacher_name: 'Paul', ...times, ...overrides };
}

it('finds a pupil without accents', async () => {
  const { user } = renderClassDetail('admin');

  await user.paste(await screen.findByLabelText('Find a pupil'), 'aissa');

  expect(screen.getByText(PUPIL_NAME)).toHaveTextContent('BA Aïssatou');
});

it('lists the pupils behind the at-risk count', async () => {
  const { user } = renderClassDetail('admin');

  await user.press(await screen.findByRole('button', { name: 'At risk: 1' }));

  expect(screen.getByText(PUPIL_NAME)).toHaveTextContent('DIALLO Fatou');
});

it('shows an official no control that writes', async () => {
  renderClassDetail('official');

  await screen.findByText('DIALLO Fatou');

  expect(screen.queryByRole('button', { name: /Take roll|Import|Add|More actions/ })).toBeNull();
});

it('refuses a teacher a class that is not their own', async () => {
  renderClassDetail('teacher', { pupil_count: null });

  expect(await screen.findByText('You do not have access to this')).toBeOnTheScreen();
});

it('offers a teacher their lessons and past substitutions in the class', async () => {
  const slots = [buildSlot('Mathematics'), buildSlot('Physics', { class_id: 'class-2' })];
  const substitutions = [
    { date: '2027-02-18', slot: buildSlot('History') },
    { date: '2027-03-04', slot: buildSlot('English') },
  ];
  mockApi.onGet(/^\/slots/).reply(200, buildPage(slots));
  mockApi.onGet(/^\/substitutions/).reply(200, buildPage(substitutions));
  mockApi.onGet(/^\/(terms|closures)/).reply(200, buildPage([]));
  const { user } = renderClassDetail('teacher', { is_own_class: true });

  await user.press(await screen.findByRole('button', { name: 'Take roll' }));

  await screen.findByText('History');
  const subjects = screen.getAllByText(/Mathematics|Physics|History|English/);
  expect(subjects.map(({ props }) => props.children)).toEqual(['Mathematics', 'History']);
});
