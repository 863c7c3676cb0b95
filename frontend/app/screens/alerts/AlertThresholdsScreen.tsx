import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { CountUnitField } from '@/components/alerts/CountUnitField';
import { ThresholdPreview } from '@/components/alerts/ThresholdPreview';
import { Divider, FormScreen, Notice, SectionHeader, TextField } from '@/components/ui';
import { useAlertThresholdsForm } from '@/hooks/alerts/useAlertThresholdsForm';
import { useSchool } from '@/hooks/useMembership';

const NUMBER_PROPS = { inputMode: 'numeric', maxLength: 3 } as const;

export function AlertThresholdsScreen({
  navigation,
}: ScreenProps<'AlertThresholds'>): ReactElement {
  const { t } = useTranslation();
  const form = useAlertThresholdsForm(navigation.goBack);
  const { roll_mode = 'lesson' } = useSchool();
  const unit = form.values.alert_count_unit;

  return (
    <FormScreen title={t('alerts.thresholds.title')} form={form}>
      <ThresholdPreview values={form.values} />
      <SectionHeader title={t('alerts.kind.repeated_absence')} />
      {roll_mode === 'lesson' && <CountUnitField {...form.bindField('alert_count_unit')} />}
      <TextField
        label={t('alerts.thresholds.absences')}
        hint={t('alerts.thresholds.absencesHint')}
        {...NUMBER_PROPS}
        {...form.bindField('alert_absences')}
      />
      <TextField
        label={t('alerts.thresholds.window')}
        hint={t('alerts.thresholds.windowHint')}
        {...NUMBER_PROPS}
        {...form.bindField('alert_window_days')}
      />
      <Divider />
      <SectionHeader title={t('alerts.kind.low_rate')} />
      <TextField
        label={t('alerts.thresholds.rate')}
        hint={t(`alerts.thresholds.rateHint.${unit}`)}
        {...NUMBER_PROPS}
        {...form.bindField('risk_rate_pct')}
      />
      <Divider />
      <SectionHeader title={t('analysis.title')} />
      <TextField
        label={t('alerts.thresholds.gap')}
        hint={t('alerts.thresholds.gapHint')}
        onSubmit={form.submit}
        {...NUMBER_PROPS}
        {...form.bindField('gap_flag_pts')}
      />
      <Notice icon="information-circle" message={t('alerts.thresholds.effect')} />
    </FormScreen>
  );
}
