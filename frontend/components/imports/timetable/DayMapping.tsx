import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, RowGroup, SectionHeader } from '@/components/ui';
import type { ImportedPeriod } from '@/services/api/generated';
import { SCHOOL_WEEKDAYS } from '@/utils/domain/dates';
import { formatWeekday } from '@/utils/formatting/dates';

import { MappingRow } from './MappingRow';

interface DayMappingProps {
  periods: ImportedPeriod[];
  onChange: (periods: ImportedPeriod[]) => void;
}

export function DayMapping({ periods, onChange }: DayMappingProps): ReactElement {
  const { t } = useTranslation();
  const [openDay, setOpenDay] = useState<string>();
  const weekdaysByDay = new Map(periods.map(({ day, weekday }) => [day, weekday ?? undefined]));
  const days = [...weekdaysByDay].sort(([, first = 0], [, second = 0]) => first - second);
  return (
    <>
      <SectionHeader title={t('imports.timetable.days')} />
      <RowGroup>
        {days.map(([day, weekday]) => (
          <MappingRow
            key={day}
            text={day}
            value={weekday ? formatWeekday(weekday, 'long') : undefined}
            prompt={t('imports.timetable.chooseDay')}
            onPress={() => setOpenDay(day)}
          />
        ))}
      </RowGroup>
      {openDay !== undefined && (
        <OptionSheet
          title={openDay}
          options={SCHOOL_WEEKDAYS.map((value) => ({ value, label: formatWeekday(value, 'long') }))}
          value={weekdaysByDay.get(openDay)}
          onChange={(weekday) =>
            onChange(
              periods.map((period) => (period.day === openDay ? { ...period, weekday } : period)),
            )
          }
          onClose={() => setOpenDay(undefined)}
        />
      )}
    </>
  );
}
