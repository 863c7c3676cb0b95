import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CheckRow,
  QueryBoundary,
  RowGroup,
  SectionHeader,
  Sheet,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { type SmsParentScope, useSmsParentPreview } from '@/hooks/members/useSmsParents';
import { useApiMutation } from '@/hooks/useApiMutation';
import { i18n } from '@/i18n';
import { createSmsParentsMutation, type SharedPhone } from '@/services/api/generated';
import { showToast } from '@/stores/toastStore';
import { setIncluded } from '@/utils/domain/lists';
import { formatPhone } from '@/utils/domain/phones';
import { formatLinkedPupils } from '@/utils/formatting/members';
import { joinDetails } from '@/utils/formatting/text';

function describeSharedPhone(group: SharedPhone): string {
  const names = joinDetails(group.parent_name, formatLinkedPupils(group.parent_pupils));
  return [
    formatLinkedPupils(group.pupils),
    names && i18n.t('members.smsParents.alreadyLinked', { names }),
    group.parent_has_account && i18n.t('members.smsParents.accountWarning'),
  ]
    .filter(Boolean)
    .join('\n');
}

export function SmsParentsSheet({
  scope,
  onClose,
}: {
  scope: SmsParentScope;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const preview = useSmsParentPreview(scope);
  const [confirmedPhones, setConfirmedPhones] = useState<string[]>([]);
  const createParents = useApiMutation(['members'], {
    ...createSmsParentsMutation(),
    onSuccess({ linked_pupil_count }) {
      showToast(t('members.smsParents.done', { count: linked_pupil_count }));
      onClose();
    },
  });

  return (
    <Sheet
      title={t('members.smsParents.title')}
      isDismissible={confirmedPhones.length === 0}
      footer={
        preview.data && (
          <Button
            label={t('members.smsParents.confirm')}
            isBusy={createParents.isPending || preview.isFetching}
            isDisabled={preview.data.pupil_count === 0}
            onPress={() =>
              createParents.mutate({ body: { ...scope, confirmed_phones: confirmedPhones } })
            }
          />
        )
      }
      onClose={onClose}
    >
      <QueryBoundary isInline query={preview} skeleton={<SkeletonRows rowCount={2} />}>
        {({ pupil_count: count, shared_phones }) => (
          <>
            <Text color="muted" className="text-center">
              {count > 0
                ? t('members.smsParents.explanation', { count })
                : t('members.smsParents.nothingToLink')}
            </Text>
            {shared_phones.length > 0 && (
              <>
                <View>
                  <SectionHeader title={t('members.smsParents.sharedTitle')} />
                  <Text variant="secondary">{t('members.smsParents.sharedMessage')}</Text>
                </View>
                <RowGroup>
                  {shared_phones.map((group) => (
                    <CheckRow
                      key={group.phone}
                      title={formatPhone(group.phone)}
                      subtitle={describeSharedPhone(group)}
                      value={confirmedPhones.includes(group.phone)}
                      onChange={(isConfirmed) =>
                        setConfirmedPhones((phones) =>
                          setIncluded(phones, group.phone, isConfirmed),
                        )
                      }
                    />
                  ))}
                </RowGroup>
              </>
            )}
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
