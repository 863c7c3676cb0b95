import { act, render, userEvent } from '@testing-library/react-native';

import { AppProviders } from '@/app/AppProviders';
import { navigationRef, Stack } from '@/app/navigation/stack';
import { DaySheetScreen } from '@/app/screens/rolls/daySheet/DaySheetScreen';
import { SyncQueueScreen } from '@/app/screens/rolls/sync/SyncQueueScreen';
import { TakeRollScreen } from '@/app/screens/rolls/TakeRollScreen';
import { TeacherHomeScreen } from '@/app/tabs/TeacherHomeScreen';
import { useOfflineSync } from '@/hooks/rolls/sync/useOfflineSync';

import { buildAccount } from './accounts';
import { advanceTime } from './interactions';
import { mockApi } from './mockApi';
import './nativeStyles';
import { createUploadHandler, mockRollData } from './rolls';
import { openStoredSession } from './session';

function OfflineSync() {
  useOfflineSync();
  return null;
}

/** Starts on the teacher's Home, or on a blank screen for another role, after the first sync. */
export async function renderRollScreens(role = 'teacher') {
  await openStoredSession(buildAccount(role));
  render(
    <AppProviders>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => role === 'teacher' && <TeacherHomeScreen />}</Stack.Screen>
        <Stack.Screen name="TakeRoll" component={TakeRollScreen} />
        <Stack.Screen name="DaySheet" component={DaySheetScreen} />
        <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
      </Stack.Navigator>
      <OfflineSync />
    </AppProviders>,
  );
  await advanceTime();
  return { user: userEvent.setup() };
}

export async function openRoll(params = {}) {
  act(() => navigationRef.navigate('TakeRoll', { slotId: 'slot-1', ...params }));
  await advanceTime();
}

/** Opens Take roll on a server that holds data and saves each upload. */
export async function renderRoll({ role = 'teacher', params = {}, ...data } = {}) {
  mockRollData(data);
  mockApi.onPut('/rolls').reply(createUploadHandler());
  const { user } = await renderRollScreens(role);
  await openRoll(params);
  return { user };
}
