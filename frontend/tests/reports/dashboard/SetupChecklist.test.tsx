import { render, screen, userEvent } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { navigationRef, Stack } from '@/app/navigation/stack';
import { SetupChecklist } from '@/components/reports/dashboard/SetupChecklist';
import { useSessionStore } from '@/stores/sessionStore';

import { buildAccount } from '../../support/accounts';
import { pressButtons } from '../../support/interactions';
import { buildPage, mockApi } from '../../support/mockApi';
import '../../support/nativeStyles';

const ROUTE_NAMES = [
  'ClassDetail',
  'ClassTimetable',
  'ImportPupils',
  'ImportTimetable',
  'ImportStaff',
];

function renderChecklist(progress = {}) {
  const account = buildAccount('admin');
  account.memberships[0].school.roll_mode_periods = [{ roll_mode: 'lesson' }];
  useSessionStore.setState({ account, token: 'test-token' });
  render(
    <AppProviders>
      <Stack.Navigator>
        <Stack.Screen name="Tabs">
          {() => <SetupChecklist progress={{ first_class_id: 'class-1', ...progress }} />}
        </Stack.Screen>
        {ROUTE_NAMES.map((name) => (
          <Stack.Screen key={name} name={name}>
            {() => null}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
    </AppProviders>,
  );
  return userEvent.setup();
}

it.each([
  [/Add pupils/, 'ClassDetail', {}],
  [/Fill in the timetable/, 'ClassTimetable', {}],
  ['Import all pupils', 'ImportPupils', {}],
  ['Import a timetable', 'ImportTimetable', { has_pupils: true }],
  ['Import teachers', 'ImportStaff', { has_pupils: true, has_slots: true }],
])('one tap on %s opens %s', async (buttonName, expectedRouteName, progress) => {
  await pressButtons(renderChecklist(progress), buttonName);

  expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
});

it('asks for a teacher’s name after one tap', async () => {
  mockApi.onGet(/^\/members/).reply(200, buildPage([]));

  await pressButtons(renderChecklist(), /Invite teachers/);

  expect(await screen.findByLabelText('Teacher’s name')).toBeOnTheScreen();
});
