export type RollsParamList = {
  TakeRoll: { slotId: string; date?: string };
  SyncQueue: undefined;
};

export const rollsScreens = <></>;
