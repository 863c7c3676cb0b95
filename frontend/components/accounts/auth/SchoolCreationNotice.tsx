import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Notice } from '@/components/ui';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useAccount } from '@/hooks/useMembership';
import { refreshAccount } from '@/services/session';
import { showToast } from '@/stores/toastStore';
import { formatAddress } from '@/utils/domain/addresses';

/** For an account that the operator has not allowed to create a school. */
export function SchoolCreationNotice(): ReactElement {
  const { t } = useTranslation();
  const address = formatAddress(useAccount());
  // The operator's command sends no live event.
  const refreshMutation = useApiMutation([], {
    mutationFn: refreshAccount,
    onSuccess({ can_create_school }) {
      if (!can_create_school) showToast(t('auth.join.creationStillDisabled'), 'error');
    },
  });

  return (
    <View>
      <Notice
        icon="business"
        title={t('auth.join.creationDisabledTitle')}
        message={t('auth.join.creationDisabledMessage', { address })}
      />
      <Button
        isCompact
        variant="text"
        label={t('common.checkAgain')}
        isBusy={refreshMutation.isPending}
        onPress={refreshMutation.mutate}
      />
    </View>
  );
}
