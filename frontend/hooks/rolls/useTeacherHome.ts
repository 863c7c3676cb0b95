import { useMembership } from '@/hooks/useMembership';
import { useOfflineStore } from '@/hooks/useOfflineStore';
import type { QueryState } from '@/services/api/combineQueries';
import { selectSubmissions } from '@/services/offline/selectors';
import type { LocalDateTime } from '@/utils/domain/dates';
import { buildTeacherHome, type HomeSources, type TeacherHome } from '@/utils/domain/teacherHome';

import { useTeacherSchedule } from './useTeacherSchedule';

export function useHomeSources(now: LocalDateTime): QueryState<HomeSources> {
  const { school_id } = useMembership();
  const { data: schedule, ...downloadState } = useTeacherSchedule();
  const rosters = useOfflineStore((store) => Object.values(store.rosters).map(({ data }) => data));
  const submissions = useOfflineStore(selectSubmissions);
  // Only a first download in progress delays the lessons; a failed one does not.
  const savedRolls = useOfflineStore(
    (store) => store.savedRolls[school_id]?.data.items ?? (store.isDownloading ? undefined : []),
  );
  const cancellations = useOfflineStore(
    (store) => store.savedRolls[school_id]?.data.cancellations ?? [],
  );

  const sources = schedule &&
    savedRolls && { schedule, savedRolls, cancellations, rosters, submissions, now };
  return { ...downloadState, data: sources };
}

export function useTeacherHome(date: string, now: LocalDateTime): QueryState<TeacherHome> {
  const { data: sources, ...downloadState } = useHomeSources(now);
  return { ...downloadState, data: sources && buildTeacherHome(sources, date) };
}
