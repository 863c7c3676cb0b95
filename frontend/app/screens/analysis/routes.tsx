export type AnalysisParamList = {
  SchoolOverview: { schoolId: string };
  ClassAbsences: { classId: string };
};

export const analysisScreens = <></>;
