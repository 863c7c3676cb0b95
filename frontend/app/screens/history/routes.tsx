export type HistoryParamList = {
  PupilDetail: { pupilId: string };
};

export const historyScreens = <></>;
