export type ExcusesParamList = {
  ExcuseForm: { pupilId: string; date?: string; slotId?: string };
  ExcuseReview: undefined;
};

export const excusesScreens = <></>;
