export type PupilsParamList = {
  PupilForm: { classId: string; pupilId?: string };
  ImportPupils: { classId: string };
  PupilSearch: { schoolId: string; filter?: 'atRisk' | 'chronicallyAbsent' | 'dropouts' };
};

export const pupilsScreens = <></>;
