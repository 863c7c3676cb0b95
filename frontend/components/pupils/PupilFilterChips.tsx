import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChip } from '@/components/ui';
import { useClasses } from '@/hooks/pupils/classes/useClasses';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import type { Gender } from '@/services/api/generated';
import { GENDERS } from '@/utils/domain/pupilValues';

export interface PupilFilters {
  class_id?: string;
  gender?: Gender;
  level?: string;
}

interface PupilFilterChipsProps {
  schoolId: string;
  filters: PupilFilters;
  onChange: (changes: PupilFilters) => void;
}

/** For a ChipRow. */
export function PupilFilterChips({
  schoolId,
  filters,
  onChange,
}: PupilFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const classOptions = useClassOptions(schoolId);
  const { data: classes = [] } = useClasses(schoolId);
  const levels = new Set(classes.filter(({ archived }) => !archived).map(({ level }) => level));

  return (
    <>
      {classOptions.length > 0 && (
        <FilterChip
          label={t('alerts.filters.class')}
          options={classOptions}
          value={filters.class_id}
          onChange={(class_id) => onChange({ class_id })}
        />
      )}
      <FilterChip
        label={t('alerts.filters.gender')}
        options={GENDERS.map((value) => ({ value, label: t(`common.genderPlural.${value}`) }))}
        value={filters.gender}
        onChange={(gender) => onChange({ gender })}
      />
      {levels.size > 0 && (
        <FilterChip
          label={t('alerts.filters.level')}
          options={[...levels].map((value) => ({ value, label: value }))}
          value={filters.level}
          onChange={(level) => onChange({ level })}
        />
      )}
    </>
  );
}
