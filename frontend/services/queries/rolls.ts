import type { UseQueryOptions } from '@tanstack/react-query';

import {
  type ClassRollPage,
  listClassRolls,
  listClassRollsQueryKey,
} from '@/services/api/generated';
import { storeRoster } from '@/services/offline/downloads';
import { offlineStore } from '@/services/offline/offlineStore';
import type { Lesson } from '@/utils/domain/rolls';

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
      const { data: page } = await listClassRolls({ path, query, signal });
      // The sync alone decides which classes are stored.
      if (session && storedVersion && page.roster)
        await storeRoster(session, slot.school_id, page.roster);
      return page;
    },
  };
}
