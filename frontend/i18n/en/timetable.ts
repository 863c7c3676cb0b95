export const timetable = {};

export const timetableErrors = {};
