import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoClassesState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="people"
      title={t('dashboard.noClassesTitle')}
      message={t('dashboard.noClassesMessage')}
    />
  );
}
