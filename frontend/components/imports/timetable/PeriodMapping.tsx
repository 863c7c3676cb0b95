import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '@/components/ui';
import { i18n } from '@/i18n';
import type { ImportedPeriod } from '@/services/api/generated';
import {
  applyPeriodTimes,
  groupPeriods,
  listLaterGroups,
  type PeriodGroup,
} from '@/utils/domain/timetableMapping';
import { formatTimeRange } from '@/utils/formatting/dates';

import { MappingRow } from './MappingRow';
import { PeriodSheet } from './PeriodSheet';

function formatGroupName({ hour, isAfternoon }: PeriodGroup): string {
  return isAfternoon ? i18n.t('imports.timetable.afternoonHour', { hour }) : hour;
}

/** Returns undefined while the hour has no times on one of its days. */
function formatGroupTimes({ periods }: PeriodGroup): string | undefined {
  const ranges = periods.map(({ start, end }) => start && end && formatTimeRange({ start, end }));
  return ranges.every(Boolean) ? [...new Set(ranges)].join(', ') : undefined;
}

interface PeriodMappingProps {
  periods: ImportedPeriod[];
  onChange: (periods: ImportedPeriod[]) => void;
}

export function PeriodMapping({ periods, onChange }: PeriodMappingProps): ReactElement {
  const { t } = useTranslation();
  const [openGroup, setOpenGroup] = useState<PeriodGroup>();
  const groups = groupPeriods(periods);
  return (
    <>
      <SectionHeader title={t('imports.timetable.periods')} />
      <RowGroup>
        {groups.map((group) => (
          <MappingRow
            key={formatGroupName(group)}
            text={formatGroupName(group)}
            value={formatGroupTimes(group)}
            prompt={t('imports.timetable.setTimes')}
            onPress={() => setOpenGroup(group)}
          />
        ))}
      </RowGroup>
      {openGroup && (
        <PeriodSheet
          title={formatGroupName(openGroup)}
          group={openGroup}
          laterGroups={listLaterGroups(groups, openGroup)}
          onSubmit={(times) => onChange(applyPeriodTimes(periods, openGroup, times))}
          onClose={() => setOpenGroup(undefined)}
        />
      )}
    </>
  );
}
