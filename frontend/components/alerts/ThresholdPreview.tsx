import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import {
  parseAlertThresholds,
  THRESHOLD_SCHEMA,
  type ThresholdValues,
} from '@/hooks/alerts/useAlertThresholdsForm';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSchool } from '@/hooks/useMembership';
import { getAlertPreviewOptions } from '@/services/api/generated';

export function ThresholdPreview({ values }: { values: ThresholdValues }): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const debouncedValues = useDebouncedValue(values);
  const isValid = THRESHOLD_SCHEMA.isValidSync(debouncedValues);
  const { data, isError, isPaused } = useQuery({
    ...getAlertPreviewOptions({
      query: { school_id: school.id, ...parseAlertThresholds(debouncedValues) },
    }),
    enabled: isValid,
  });

  if (!isValid || isError || isPaused) {
    const reason = isValid ? 'unavailable' : 'invalid';
    return <Notice icon="people" tone="muted" message={t(`alerts.thresholds.preview.${reason}`)} />;
  }
  if (!data)
    return <Notice icon="people" tone="muted" message={t('alerts.thresholds.preview.loading')} />;
  return (
    <Notice
      icon="people"
      title={t('alerts.thresholds.preview.pupils', {
        count: data.alerted_pupil_count,
        total: data.pupil_count,
      })}
      message={t('alerts.thresholds.preview.kinds', {
        repeatedAbsence: data.repeated_absence_count,
        lowRate: data.low_rate_count,
      })}
    />
  );
}
