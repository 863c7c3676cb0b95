import { useTranslation } from 'react-i18next';
import type { StringSchema } from 'yup';

import { useApiMutation } from '@/hooks/useApiMutation';
import { type Form, useForm } from '@/hooks/useForm';
import { useSchool } from '@/hooks/useMembership';
import { i18n } from '@/i18n';
import { type AlertCountUnit, type School, updateSchoolMutation } from '@/services/api/generated';
import limits from '@/services/api/generated/limits.json';
import { showToast } from '@/stores/toastStore';
import { object, string } from '@/utils/domain/validation';

export interface ThresholdValues {
  alert_count_unit: AlertCountUnit;
  alert_absences: string;
  alert_window_days: string;
  risk_rate_pct: string;
  gap_flag_pts: string;
}

function buildThresholdSchema(
  name: Exclude<keyof ThresholdValues, 'alert_count_unit'>,
): StringSchema {
  const min = limits[`min_${name}`];
  const max = limits[`max_${name}`];
  return string()
    .trim()
    .test(
      'range',
      () => i18n.t('alerts.thresholds.outOfRange', { max }),
      (text = '') => /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max,
    );
}

export const THRESHOLD_SCHEMA = object({
  alert_absences: buildThresholdSchema('alert_absences').test(
    'reachable',
    () => i18n.t('alerts.thresholds.unreachable'),
    (text, { parent }) =>
      parent.alert_count_unit === 'lesson' || !(Number(text) > Number(parent.alert_window_days)),
  ),
  alert_window_days: buildThresholdSchema('alert_window_days'),
  risk_rate_pct: buildThresholdSchema('risk_rate_pct'),
  gap_flag_pts: buildThresholdSchema('gap_flag_pts'),
});

export function parseAlertThresholds(
  values: ThresholdValues,
): Pick<School, Exclude<keyof ThresholdValues, 'gap_flag_pts'>> {
  return {
    alert_count_unit: values.alert_count_unit,
    alert_absences: Number(values.alert_absences),
    alert_window_days: Number(values.alert_window_days),
    risk_rate_pct: Number(values.risk_rate_pct),
  };
}

export function useAlertThresholdsForm(onSaved: () => void): Form<ThresholdValues> {
  const { t } = useTranslation();
  const school = useSchool();
  const updateSchool = useApiMutation(['school'], updateSchoolMutation());

  return useForm({
    initialValues: {
      alert_count_unit: school.alert_count_unit,
      alert_absences: String(school.alert_absences),
      alert_window_days: String(school.alert_window_days),
      risk_rate_pct: String(school.risk_rate_pct),
      gap_flag_pts: String(school.gap_flag_pts),
    },
    validationSchema: THRESHOLD_SCHEMA,
    async onSubmit(values, pickChanges) {
      await updateSchool.mutateAsync({
        path: { school_id: school.id },
        body: pickChanges({
          ...parseAlertThresholds(values),
          gap_flag_pts: Number(values.gap_flag_pts),
        }),
      });
      showToast(t('alerts.thresholds.saved'));
      onSaved();
    },
  });
}
