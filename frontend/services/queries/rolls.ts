import type { UseQueryOptions } from '@tanstack/react-query';

import {
  type ClassRollPage,
  listClassRolls,
  listClassRollsQueryKey,
  type RollSummary,
} from '@/services/api/generated';
import {
  getSavedRolls,
  replaceSavedRolls,
  storeRoster,
  updateSavedRolls,
} from '@/services/offline/downloads';
import { offlineStore } from '@/services/offline/offlineStore';
import type { ServerSession } from '@/stores/sessionStore';
import type { Lesson } from '@/utils/domain/rolls';

/** Updates those of storedRolls that have another revision, or none, in serverRolls. */
async function reconcileStoredRolls(
  session: ServerSession,
  schoolId: string,
  storedRolls: RollSummary[],
  serverRolls: RollSummary[],
): Promise<void> {
  for (const storedRoll of storedRolls) {
    const currentRolls = serverRolls.filter(
      ({ slot_id, date }) => slot_id === storedRoll.slot_id && date === storedRoll.date,
    );
    if (currentRolls[0]?.revision === storedRoll.revision) continue;
    const items = replaceSavedRolls(schoolId, [storedRoll], currentRolls);
    await updateSavedRolls(session, schoolId, { items });
  }
}

/** The class's rolls around a lesson. The response has a roster if the stored one is not current. */
export function getClassRollOptions({ slot, date }: Lesson): UseQueryOptions<ClassRollPage> {
  const path = { class_id: slot.class_id };
  const [generatedKey] = listClassRollsQueryKey({ path, query: { date } });
  return {
    // The tags select the topics that invalidate the query.
    queryKey: [{ ...generatedKey, tags: ['Rolls', 'Rosters'] }],
    async queryFn({ signal }) {
      const { session, rosters } = offlineStore.getState();
      const storedVersion = rosters[slot.class_id]?.data.version;
      const query = { date, roster_version: storedVersion };
      const earlierRolls = getSavedRolls(slot.school_id).items.filter(
        (roll) => roll.class_id === slot.class_id && roll.date === date,
      );
      const { data: page } = await listClassRolls({ path, query, signal });
      if (session) await reconcileStoredRolls(session, slot.school_id, earlierRolls, page.items);
      // The sync alone decides which classes are stored.
      if (session && storedVersion && page.roster)
        await storeRoster(session, slot.school_id, page.roster);
      return page;
    },
  };
}
