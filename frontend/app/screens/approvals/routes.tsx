export type ApprovalsParamList = {
  MissingRolls: { schoolId: string };
  RollApprovals: undefined;
  RollHistory: { slotId: string; date: string };
};

export const approvalsScreens = <></>;
