import { Stack } from '@/app/navigation/stack';

import { DaySheetScreen } from './DaySheetScreen';
import { SyncQueueScreen } from './SyncQueueScreen';
import { TakeRollScreen } from './TakeRollScreen';

export type RollsParamList = {
  TakeRoll: { slotId: string; date?: string };
  DaySheet: { classId: string; date: string };
  SyncQueue: undefined;
};

export const rollsScreens = (
  <>
    <Stack.Screen name="TakeRoll" component={TakeRollScreen} />
    <Stack.Screen name="DaySheet" component={DaySheetScreen} />
    <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
  </>
);
