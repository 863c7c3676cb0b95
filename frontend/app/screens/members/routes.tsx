import { Stack } from '@/app/navigation/stack';

import { DeletionRequestsScreen } from './DeletionRequestsScreen';
import { InviteEveryoneScreen } from './InviteEveryoneScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MembersScreen } from './MembersScreen';
import { UnreachableFamiliesScreen } from './UnreachableFamiliesScreen';

export type MembersParamList = {
  Members: { tab?: 'staff' | 'parents' | 'invites' } | undefined;
  InviteEveryone: { isForParents?: boolean } | undefined;
  MemberDetail: { memberId: string };
  UnreachableFamilies: { classId?: string } | undefined;
  DeletionRequests: undefined;
};

export const membersScreens = (
  <>
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="InviteEveryone" component={InviteEveryoneScreen} />
    <Stack.Screen name="MemberDetail" component={MemberDetailScreen} />
    <Stack.Screen name="UnreachableFamilies" component={UnreachableFamiliesScreen} />
    <Stack.Screen name="DeletionRequests" component={DeletionRequestsScreen} />
  </>
);
