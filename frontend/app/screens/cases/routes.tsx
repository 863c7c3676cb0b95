import { Stack } from '@/app/navigation/stack';
import type { FollowUpGroup } from '@/services/api/generated';

import { FollowUpPriorityScreen } from './FollowUpPriorityScreen';
import { PupilTimelineScreen } from './PupilTimelineScreen';

export type CasesParamList = {
  FollowUpPriority: { schoolId: string; assigneeId?: string; group?: FollowUpGroup };
  PupilTimeline: { pupilId: string };
};

export const casesScreens = (
  <>
    <Stack.Screen name="FollowUpPriority" component={FollowUpPriorityScreen} />
    <Stack.Screen name="PupilTimeline" component={PupilTimelineScreen} />
  </>
);
