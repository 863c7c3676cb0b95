import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { DocumentSheet } from '@/components/reports/printing/DocumentActions';
import { Button, EmptyState, QueryBoundary, SkeletonCards, Text } from '@/components/ui';
import { useServerUrl } from '@/hooks/accounts/auth/useServer';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import {
  createInviteBatchMutation,
  type Invite,
  previewInviteBatchOptions,
} from '@/services/api/generated';
import { buildInviteSlipsDocument } from '@/utils/documents/inviteSlipsDocument';

import { InviteMethodCard } from './InviteMethodCard';
import { SmsInvitesCard } from './SmsInvitesCard';

interface InviteBatchPanelProps {
  /** The class whose parents are invited. Without it, the teachers are. */
  classOption: { value: string; label: string } | undefined;
}

export function InviteBatchPanel({ classOption }: InviteBatchPanelProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool();
  const serverUrl = useServerUrl();
  const audience = classOption ? 'parents' : 'teachers';
  const scope = { school_id: school.id, class_id: classOption?.value, server_url: serverUrl };
  const query = useScreenQuery({ ...previewInviteBatchOptions({ query: scope }), staleTime: 0 });
  const [invites, setInvites] = useState<Invite[]>();
  const closeSheet = (): void => setInvites(undefined);
  const slipMutation = useApiMutation(['members'], {
    ...createInviteBatchMutation(),
    onSuccess: ({ items }) => setInvites(items),
  });

  return (
    <>
      <QueryBoundary query={query} skeleton={<SkeletonCards />}>
        {(preview) =>
          preview.recipient_count === 0 ? (
            <EmptyState
              icon="checkmark-done"
              title={t('members.batch.emptyTitle')}
              message={t(`members.batch.${audience}.emptyMessage`)}
            />
          ) : (
            <ScrollView contentContainerClassName="gap-3 px-5 pb-6">
              <Text variant="section" role="heading">
                {t(`members.batch.${audience}.count`, { count: preview.recipient_count })}
              </Text>
              {preview.has_sms_gateway && <SmsInvitesCard scope={scope} preview={preview} />}
              <InviteMethodCard
                icon="qr-code"
                title={t('members.batch.slips.title')}
                description={t(`members.batch.${audience}.slipDescription`)}
              >
                <Button
                  isCompact
                  variant={preview.sms_recipient_count > 0 ? 'secondary' : 'primary'}
                  label={t('members.batch.slips.print', { count: preview.recipient_count })}
                  isBusy={slipMutation.isPending}
                  onPress={() => slipMutation.mutate({ body: scope })}
                />
              </InviteMethodCard>
            </ScrollView>
          )
        }
      </QueryBoundary>
      {invites && (
        <DocumentSheet
          title={t('members.batch.slips.documentTitle')}
          subtitle={classOption?.label}

          buildDocument={() =>
            buildInviteSlipsDocument({
              school,
              serverUrl,
              className: classOption?.label,
              invites,
            })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
