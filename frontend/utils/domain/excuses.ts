import type { ExcuseState, ExcuseSummary } from '@/services/api/generated';

/** The roles that can create an excuse. */
export type ExcuseAuthorRole = 'admin' | 'parent';

type ExcuseDisplayState = ExcuseState | 'undone';

/** An admin's excuse starts as accepted, so a declined one was undone. */
export function getExcuseDisplayState({ state, author_role }: ExcuseSummary): ExcuseDisplayState {
  return state === 'declined' && author_role === 'admin' ? 'undone' : state;
}

export function coversOneWholeDay(excuse: ExcuseSummary): boolean {
  return excuse.start_date === excuse.end_date && excuse.slot_id === null;
}
