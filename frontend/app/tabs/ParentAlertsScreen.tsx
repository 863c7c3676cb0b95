import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui';

export function ParentAlertsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Alerts')}>{null}</TabScreen>;
}
