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

import { useAbsenceDays } from './usePupilAbsences';

type HistoryTab = 'absences' | 'alerts' | 'family' | 'notes';

export interface ExcusePermissions {
  canExcuse: boolean;
  /** The reader can send a parent's note about the pupil. */
  canExplain: boolean;
}

export interface PupilHistory extends ExcusePermissions {
  summary: PupilAttendanceSummary | undefined;
  absenceDays: AbsenceDay[];
  tabs: HistoryTab[];
  tab: HistoryTab;
  selectTab: (tab: HistoryTab) => void;
  /** The selected tab's list. The alerts tab loads its own data and has none. */
  list?: { query: PagedQuery<unknown>; items: (AbsenceDay | Excuse)[] };
}

export function usePupilHistory(pupil: Pupil): PupilHistory {
  const [tab, selectTab] = useState<HistoryTab>('absences');
  const summary = useScreenQuery(getPupilSummaryOptions({ path: { pupil_id: pupil.id } })).data;
  const { can } = usePermissions(pupil.school_id);
  const canExcuse = can('excuseAbsence', pupil.class_id);
  const canExplain = can('explainAbsence') && Boolean(summary?.can_create_excuse);
  const excuseTab = canExcuse ? 'family' : 'notes';
  const absences = useAbsenceDays(pupil.id);
  const excuses = useExcuses(
    { school_id: pupil.school_id, pupil_id: pupil.id },
    { enabled: tab === excuseTab },
  );

  return {
    summary,
    canExcuse,
    canExplain,
    absenceDays: absences.items,
    tabs: canExcuse || canExplain ? ['absences', 'alerts', excuseTab] : ['absences', 'alerts'],
    tab,
    selectTab,
    list: { absences, alerts: undefined, family: excuses, notes: excuses }[tab],
  };
}
