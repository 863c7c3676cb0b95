import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/ui';
import type { FieldBinding } from '@/hooks/useForm';
import type { AlertCountUnit } from '@/services/api/generated';

const COUNT_UNITS = ['lesson', 'day'] as const;

export function CountUnitField(binding: FieldBinding<AlertCountUnit>): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedField
      label={t('alerts.thresholds.unit')}
      hint={t(`alerts.thresholds.unitHint.${binding.value}`)}
      options={COUNT_UNITS.map((value) => ({
        value,
        label: t(`alerts.thresholds.units.${value}`),
      }))}
      {...binding}
    />
  );
}
