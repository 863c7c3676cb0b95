import { NavigationContext } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';

import { FollowUpCard } from '@/components/cases/FollowUpCard';
import { FollowUpPreview } from '@/components/cases/FollowUpPreview';

import { buildAccount } from '../support/accounts';
import { buildPriorityItem, buildSupervisorAccount } from '../support/cases';
import { advanceTime, pressButton } from '../support/interactions';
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

it.each([
  ['an admin', 'AlertDetail', buildAccount('admin')],
  ['a supervisor', 'PupilTimeline', buildSupervisorAccount()],
])('leads %s from a pupil with an alert and no case to %s', async (_role, expected, account) => {
  const navigate = jest.fn();
  const item = buildPriorityItem({ case: null, follow_up: { alert_id: 'alert-1' } });
  const { user } = renderScreen(
    ({ navigation }) => (
      <NavigationContext value={{ ...navigation, navigate }}>
        <FollowUpCard item={item} />
      </NavigationContext>
    ),
    { account },
  );

  await pressButton(user, /Fatou/);

  expect(navigate).toHaveBeenCalledWith(expected, expect.anything());
});
