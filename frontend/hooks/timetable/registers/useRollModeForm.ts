import { useTranslation } from 'react-i18next';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import {
  type RegisterTimes,
  type RollMode,
  type RollModePeriod,
  updateSchoolMutation,
} from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { object } from '@/utils/domain/validation';
import { formatDate } from '@/utils/formatting/dates';

const DEFAULT_REGISTER_TIMES: RegisterTimes = {
  morning_start: '08:00',
  morning_weekdays: [1, 2, 3, 4, 5],
  afternoon_start: '14:00',
  afternoon_weekdays: [1, 2, 3, 4, 5],
};

export interface RollModeValues extends RegisterTimes {
  roll_mode: RollMode;
  /** Empty lets the server choose the first date that has no roll. */
  roll_mode_start_date: string;
}

export function useRollModeForm(onSaved: () => void): Form<RollModeValues> {
  const { t } = useTranslation();
  const { id, roll_mode = 'lesson', roll_mode_periods } = useSchool();
  const today = useSchoolToday();
  const updateSchool = useApiMutation(['school', 'timetable'], updateSchoolMutation());

  function findFutureStartDate(periods: RollModePeriod[] = []): string | undefined {
    const startDate = periods.at(-1)?.start_date;
    return startDate && startDate > today ? startDate : undefined;
  }

  return useForm<RollModeValues>({
    initialValues: {
      roll_mode,
      roll_mode_start_date: findFutureStartDate(roll_mode_periods) ?? '',
      ...(roll_mode_periods?.at(-1)?.register_times ?? DEFAULT_REGISTER_TIMES),
    },
    validationSchema: object(),
    async onSubmit({ roll_mode, roll_mode_start_date, ...register_times }) {
      const school = await updateSchool.mutateAsync({
        path: { school_id: id },
        body: {
          roll_mode,
          register_times,
          roll_mode_start_date: roll_mode_start_date || undefined,
        },
      });
      const startDate = findFutureStartDate(school.roll_mode_periods);
      showToast(
        startDate
          ? t('registers.savedFrom', { date: formatDate(startDate, 'long') })
          : t('registers.saved'),
      );
      onSaved();
    },
  });
}
