import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView, TabScreen } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';

/** Home for a role that a newer server has added. */
export function UnknownRoleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={useSchool().name}>
      <ScreenScrollView>
        <EmptyState
          icon="download"
          title={t('common.unknownRoleTitle')}
          message={t('common.unknownRoleMessage')}
        />
      </ScreenScrollView>
    </TabScreen>
  );
}
