import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';
import type { FieldBinding } from '@/hooks/useForm';
import type { AbsenceCause } from '@/services/api/generated';

const CAUSES: AbsenceCause[] = [
  'illness',
  'fees',
  'work',
  'distance',
  'family',
  'pregnancy_or_marriage',
  'safety',
  'other',
];

export function CauseField(
  props: FieldBinding<AbsenceCause | ''> & { hint?: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField<AbsenceCause | ''>
      label={t('alerts.note.cause')}
      options={[
        { value: '', label: t('alerts.note.unknownCause') },
        ...CAUSES.map((value) => ({ value, label: t(`alerts.note.causes.${value}`) })),
      ]}
      {...props}
    />
  );
}
