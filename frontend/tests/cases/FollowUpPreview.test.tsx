import { screen } from '@testing-library/react-native';

import { FollowUpPreview } from '@/components/cases/FollowUpPreview';

import { buildSupervisorAccount } from '../support/cases';
import { advanceTime } from '../support/interactions';
import { buildCountedPage, mockApi } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

it('offers a supervisor with no case only the link to the pupils to watch', async () => {
  mockApi.onGet(/^\/cases\/counts/).reply(200, { open_count: 0, due_count: 0 });
  mockApi.onGet(/follow-up-priority/).reply(200, buildCountedPage([]));

  renderScreen(() => <FollowUpPreview schoolId="school-1" assigneeId="member-1" />, {
    account: buildSupervisorAccount(),
  });
  await advanceTime();

  expect(screen.getByRole('button')).toHaveTextContent('See all');
});
