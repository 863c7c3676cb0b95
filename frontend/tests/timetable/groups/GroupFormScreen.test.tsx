import { screen } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/stack';
import { GroupFormScreen } from '@/app/screens/timetable/groups/GroupFormScreen';

import { pressButton } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import { renderPushedScreen } from '../../support/renderScreen';
import { mockRollData } from '../../support/rolls';

it('deletes a group after a confirmation, and closes its form', async () => {
  const group = { id: 'group-1', name: 'Spanish', pupil_ids: [] };
  mockRollData();
  mockApi.onGet(/^\/pupil-groups/).reply(200, buildPage([group]));
  mockApi.onDelete('/pupil-groups/group-1').reply(204);
  const { user } = renderPushedScreen(GroupFormScreen, { classId: 'class-1', groupId: group.id });

  await pressButton(user, 'Delete the group');
  await pressButton(user, 'Delete');

  await screen.findByText('Group deleted');
  expect(navigationRef.canGoBack()).toBe(false);
});
