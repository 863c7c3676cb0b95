import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/ui';

export function SchoolsScreen(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t('common.tabs.Schools')}>{null}</TabScreen>;
}
