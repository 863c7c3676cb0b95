import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Divider,
  EmptyState,
  ListRow,
  QueryBoundary,
  ScreenList,
  SkeletonRows,
} from '@/components/ui';
import type { InviteFlow } from '@/hooks/members/useInviteFlow';
import { useInvitePages } from '@/hooks/members/useMemberLists';
import { useSchool } from '@/hooks/useMembership';
import type { Invite } from '@/services/api/generated';
import { listPageItems } from '@/services/api/pagination';
import { formatInstantDate } from '@/utils/formatting/dates';
import { formatMemberName } from '@/utils/formatting/members';
import { joinDetails } from '@/utils/formatting/text';

import { InviteEveryoneRow } from './InviteEveryoneRow';
import { MemberAvatar } from './MemberAvatar';

function InviteRow({ invite, onPress }: { invite: Invite; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const date = formatInstantDate(invite.expires_at, useSchool().timezone, 'dayMonth');
  const expiry = t('members.invite.expiry', { date });
  return (
    <ListRow
      title={formatMemberName(invite)}
      subtitle={joinDetails(invite.display_name && t(`common.role.${invite.role}`), expiry)}
      leading={<MemberAvatar member={invite} />}
      trailing={<Badge label={invite.code} tone="accent" />}
      onPress={onPress}
    >
      {invite.sms_state && (
        <Badge
          icon="chatbubble"
          label={t(`members.invite.smsStates.${invite.sms_state}`)}
          tone={['failed', 'not_sent'].includes(invite.sms_state) ? 'danger' : 'muted'}
          className="mt-1 self-start"
        />
      )}
    </ListRow>
  );
}

export function InviteList({ flow }: { flow: InviteFlow }): ReactElement {
  const { t } = useTranslation();
  const query = useInvitePages();

  return (
    <QueryBoundary query={query} skeleton={<SkeletonRows />}>
      {({ pages }) => (
        <ScreenList
          data={listPageItems(pages)}
          keyExtractor={({ id }) => id}
          renderItem={({ item: invite }) => (
            <InviteRow
              invite={invite}
              onPress={() => flow.setStep({ name: 'code', role: invite.role, invite })}
            />
          )}
          pagination={query}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={<InviteEveryoneRow />}
          ListEmptyComponent={
            <EmptyState
              icon="ticket"
              title={t('members.invite.emptyTitle')}
              message={t('members.invite.emptyMessage')}
              action={{
                label: t('members.invite.label'),
                onPress: () => flow.setStep({ name: 'role' }),
              }}
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
