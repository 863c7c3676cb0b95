export type MembersParamList = {
  Members: { tab?: 'staff' | 'parents' | 'invites' } | undefined;
  UnreachableFamilies: { classId?: string } | undefined;
  DeletionRequests: undefined;
};

export const membersScreens = <></>;
