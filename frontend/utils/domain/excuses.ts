import dayjs from 'dayjs';

import type { ExcuseState, ExcuseSummary } from '@/services/api/generated';

export type ExcuseDates = Pick<ExcuseSummary, 'start_date' | 'end_date'>;

type ExcuseDisplayState = ExcuseState | 'undone';

const MAX_SHORT_EXCUSE_DAY_COUNT = 14;

type StaffExcuse = ExcuseSummary & { author_role: 'admin' | 'teacher' };

export function isStaffExcuse(excuse: ExcuseSummary): excuse is StaffExcuse {
  return excuse.author_role === 'admin' || excuse.author_role === 'teacher';
}

/** A staff member's excuse starts as accepted, so a declined one was undone. */
export function getExcuseDisplayState(excuse: ExcuseSummary): ExcuseDisplayState {
  return excuse.state === 'declined' && isStaffExcuse(excuse) ? 'undone' : excuse.state;
}

export function coversOneWholeDay(excuse: ExcuseSummary): boolean {
  return excuse.start_date === excuse.end_date && excuse.slot_id === null;
}

export function countExcuseDays({ start_date, end_date }: ExcuseDates): number {
  return dayjs(end_date).diff(start_date, 'day') + 1;
}

export function isLongExcuse(dates: ExcuseDates): boolean {
  return countExcuseDays(dates) > MAX_SHORT_EXCUSE_DAY_COUNT;
}
