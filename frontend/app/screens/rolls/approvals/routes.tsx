import { Stack } from '@/app/navigation/stack';

import { MissingRollsScreen } from './MissingRollsScreen';
import { RollApprovalsScreen } from './RollApprovalsScreen';
import { RollHistoryScreen } from './RollHistoryScreen';

export type ApprovalsParamList = {
  MissingRolls: { schoolId: string };
  RollApprovals: undefined;
  RollHistory: { slotId: string; date: string };
};

export const approvalsScreens = (
  <>
    <Stack.Screen name="MissingRolls" component={MissingRollsScreen} />
    <Stack.Screen name="RollApprovals" component={RollApprovalsScreen} />
    <Stack.Screen name="RollHistory" component={RollHistoryScreen} />
  </>
);
