export type CalendarParamList = {
  Calendar: undefined;
  TermForm: { termId?: string } | undefined;
};

export const calendarScreens = <></>;
