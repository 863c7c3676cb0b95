import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';

export function NoFilterMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="funnel"
      tone="muted"
      title={t('alerts.filters.noMatchTitle')}
      message={t('alerts.filters.noMatchMessage')}
      action={{ label: t('alerts.filters.clear'), onPress: onClear }}
    />
  );
}
