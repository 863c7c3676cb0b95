import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/stack';
import { ClassDetailScreen } from '@/app/screens/pupils/classes/ClassDetailScreen';
import { syncOfflineData } from '@/services/offline/sync';

import { buildAccount } from '../../support/accounts';
import { buildClass, buildPupil } from '../../support/classes';
import { filterShownButtons, pressButton } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderPushedScreen, renderScreen } from '../../support/renderScreen';
import { mockRollData } from '../../support/rolls';
import { openStoredSession } from '../../support/session';
import { buildSlot } from '../../support/timetable';

const PUPIL_NAME = /BA Aïssatou|DIALLO Fatou/;

function renderClassDetail(role, classOverrides = {}) {
  const pupils = [
    buildPupil({ id: 'pupil-2', first_name: 'Aïssatou', last_name: 'Ba' }),
    buildPupil({ risk: 'high' }),
  ];
  mockApi.onGet('/classes/class-1').reply(200, buildClass({ at_risk_count: 1, ...classOverrides }));
  mockApi.onGet(/^\/pupils/).reply(200, buildPage(pupils));
  return renderScreen(ClassDetailScreen, {
    params: { classId: 'class-1' },
    account: buildAccount(role),
  });
}

it('finds a pupil without accents', async () => {
  const { user } = renderClassDetail('admin');

  await user.paste(await screen.findByLabelText('Find a pupil'), 'aissa');

  expect(screen.getByText(PUPIL_NAME)).toHaveTextContent('BA Aïssatou');
});

it('lists the pupils behind the at-risk count', async () => {
  const { user } = renderClassDetail('admin');

  await pressButton(user, 'At risk: 1');

  expect(screen.getByText(PUPIL_NAME)).toHaveTextContent('DIALLO Fatou');
});

it('deletes an empty class after a confirmation, and closes its screen', async () => {
  mockApi.onGet('/classes/class-1').reply(200, buildClass());
  mockApi.onGet(/^\/pupils\?/).reply(200, buildPage([]));
  mockApi.onDelete('/classes/class-1').reply(204);
  const { user } = renderPushedScreen(ClassDetailScreen, { classId: 'class-1' });

  await pressButton(user, 'More actions');
  await pressButton(user, 'Delete class');
  await screen.findByText('Delete 6e A?');
  await pressButton(user, 'Delete class');

  await screen.findByText('6e A deleted');
  expect(navigationRef.canGoBack()).toBe(false);
});

it('shows an official no control that writes', async () => {
  renderClassDetail('official');

  await screen.findByText('DIALLO Fatou');

  expect(
    filterShownButtons(
      'rolls.takeRoll',
      'classes.detail.importPupils',
      'classes.detail.addPupil',
      'common.moreActions',
    ),
  ).toEqual([]);
});

it('refuses a teacher a class that is not their own', async () => {
  renderClassDetail('teacher', { pupil_count: null });

  expect(await screen.findByText('You do not have access to this')).toBeOnTheScreen();
});

it('offers a teacher their lessons and past substitutions in the class', async () => {
  const slots = [buildSlot(), buildSlot({ subject: 'Physics', class_id: 'class-2' })];
  const substitutions = [
    { date: '2027-02-18', slot: buildSlot({ subject: 'History' }) },
    { date: '2027-03-04', slot: buildSlot({ subject: 'English' }) },
  ].map((lesson) => ({ ...lesson, teacher_member_id: 'member-teacher' }));
  mockRollData({ slots, substitutions });
  await syncOfflineData(await openStoredSession());
  const { user } = renderClassDetail('teacher', { is_own_class: true });

  await pressButton(user, 'Take roll');

  await screen.findByText('History');
  const subjects = screen.getAllByText(/Mathematics|Physics|History|English/);
  expect(subjects.map(({ props }) => props.children)).toEqual(['Mathematics', 'History']);
});
