import { create } from 'zustand';

import { startTapGuard } from './tapGuardStore';

/** The ids are in opening order, so the last is the topmost sheet's. */
export const useSheetStore = create<{ openSheetIds: string[] }>(() => ({ openSheetIds: [] }));

/** Returns a function that unregisters the sheet. */
export function registerOpenSheet(sheetId: string): () => void {
  useSheetStore.setState(({ openSheetIds }) => ({ openSheetIds: [...openSheetIds, sheetId] }));
  startTapGuard();
  return () =>
    useSheetStore.setState(({ openSheetIds }) => ({
      openSheetIds: openSheetIds.filter((id) => id !== sheetId),
    }));
}
