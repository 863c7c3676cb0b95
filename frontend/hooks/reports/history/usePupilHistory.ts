import { useState } from 'react';

import { useExcuses } from '@/hooks/excuses/useExcuses';
import { usePermissions } from '@/hooks/usePermissions';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  type Excuse,
  getPupilSummaryOptions,
  type Pupil,
  type PupilAttendanceSummary,
} from '@/services/api/generated';
import type { PagedQuery } from '@/services/api/pagination';
import type { AbsenceDay } from '@/utils/domain/absenceDays';
import type { ExcuseAuthorRole } from '@/utils/domain/excuses';

import { useAbsenceDays } from './usePupilAbsences';

type HistoryTab = 'absences' | 'alerts' | 'family' | 'notes';

const EXCUSE_TABS = { admin: 'family', parent: 'notes' } as const;

export interface PupilHistory {
  summary: PupilAttendanceSummary | undefined;
  /** Null for a reader who cannot create an excuse for the pupil. */
  authorRole: ExcuseAuthorRole | null;
  absenceDays: AbsenceDay[];
  tabs: HistoryTab[];
  tab: HistoryTab;
  selectTab: (tab: HistoryTab) => void;
  /** The selected tab's list. The alerts tab loads its own data and has none. */
  list?: { query: PagedQuery<unknown>; items: (AbsenceDay | Excuse)[] };
}

function useAuthorRole(pupil: Pupil, summary?: PupilAttendanceSummary): ExcuseAuthorRole | null {
  const { can } = usePermissions(pupil.school_id);
  if (can('excuseAbsence', pupil.class_id)) return 'admin';
  return can('explainAbsence') && summary?.can_create_excuse ? 'parent' : null;
}

export function usePupilHistory(pupil: Pupil): PupilHistory {
  const [tab, selectTab] = useState<HistoryTab>('absences');
  const summary = useScreenQuery(getPupilSummaryOptions({ path: { pupil_id: pupil.id } })).data;
  const authorRole = useAuthorRole(pupil, summary);
  const excuseTab = authorRole && EXCUSE_TABS[authorRole];
  const absences = useAbsenceDays(pupil.id);
  const excuses = useExcuses(
    { school_id: pupil.school_id, pupil_id: pupil.id },
    { enabled: tab === excuseTab },
  );

  return {
    summary,
    authorRole,
    absenceDays: absences.items,
    tabs: excuseTab ? ['absences', 'alerts', excuseTab] : ['absences', 'alerts'],
    tab,
    selectTab,
    list: { absences, alerts: undefined, family: excuses, notes: excuses }[tab],
  };
}
