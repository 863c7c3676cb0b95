import { screen } from '@testing-library/react-native';

import { ParentHomeScreen } from '@/app/tabs/ParentHomeScreen';
import { listExcusesQueryKey, listPupilAbsencesQueryKey } from '@/services/api/generated';
import { queryClient } from '@/services/api/queryClient';

import { buildAccount } from '../../support/accounts';
import { buildAbsence, buildChild, buildExcuse } from '../../support/history';
import { advanceTime, receiveEvent } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';
import { openStoredSession, readStorageText } from '../../support/session';

const CHILDREN_PATH = /^\/me\/children/;

function renderParentHome(children) {
  mockApi.onGet(CHILDREN_PATH).reply(200, buildPage(children));
  renderScreen(ParentHomeScreen, { account: buildAccount('parent') });
}

function cacheAbsence(pupilId, subject) {
  const queryKey = listPupilAbsencesQueryKey({ path: { pupil_id: pupilId } });
  queryClient.setQueryData(queryKey, buildPage([buildAbsence({ subject })]));
}

it.each([
  [{}, 'No absences this week'],
  [{ week_absent_count: 20 }, '20 lessons missed this week'],
  [{ week_days: [] }, 'No roll taken yet this week'],
  [{ withdrawn: true }, 'Has left the school'],
])('summarizes the week of a child with %j', async (overrides, expectedText) => {
  renderParentHome([buildChild(overrides)]);

  expect(await screen.findByText(`6e A · ${expectedText}`)).toBeOnTheScreen();
});

it('shows a notice for an open alert', async () => {
  renderParentHome([buildChild({ open_alert_kinds: ['repeated_absence'] })]);

  expect(
    await screen.findByText('Repeated absence. The school would like to talk with you.'),
  ).toBeOnTheScreen();
});

it('shows an empty state to a parent with no linked child', async () => {
  renderParentHome([]);

  expect(await screen.findByText(/Ask the office at Collège Baobab/)).toBeOnTheScreen();
});

it('deletes the stored data of an unlinked child and keeps that of a sibling', async () => {
  const sibling = buildChild({ id: 'pupil-2', first_name: 'Omar' });
  await openStoredSession(buildAccount('parent'));
  cacheAbsence('pupil-1', 'Mathematics');
  cacheAbsence('pupil-2', 'Geography');
  queryClient.setQueryData(listExcusesQueryKey(), buildPage([buildExcuse()]));
  renderParentHome([buildChild(), sibling]);
  await screen.findByText('Fatou');

  mockApi.onGet(CHILDREN_PATH).reply(200, buildPage([sibling]));
  await receiveEvent('members');
  await advanceTime(2000);

  const storedText = await readStorageText();
  expect(storedText).not.toMatch(/pupil-1|Fatou|Mathematics/);
  expect(storedText).toContain('Geography');
});
