export type TimetableParamList = {
  ClassTimetable: { classId: string };
};

export const timetableScreens = <></>;
