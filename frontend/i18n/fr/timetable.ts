import type * as english from '../en/timetable';

export const timetable: typeof english.timetable = {};

export const timetableErrors: typeof english.timetableErrors = {};
