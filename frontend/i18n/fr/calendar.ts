import type * as english from '../en/calendar';

export const calendar: typeof english.calendar = {};

export const calendarErrors: typeof english.calendarErrors = {};
