export type ClassesParamList = {
  ClassForm: { classId?: string } | undefined;
  ClassDetail: { classId: string };
};

export const classesScreens = <></>;
