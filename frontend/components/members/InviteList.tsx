import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Divider, EmptyState, ListRow, PagedList, SkeletonRows } from '@/components/ui';
import type { InviteFlow } from '@/hooks/members/useInviteFlow';
import { useSchool } from '@/hooks/useMembership';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import type { Invite } from '@/services/api/generated';
import { listInvitesInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { PAGE_SIZE } from '@/services/api/pagination';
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
  const query = useScreenInfiniteQuery(
    listInvitesInfiniteOptions({ query: { school_id: useSchool().id, limit: PAGE_SIZE } }),
  );

  return (
    <PagedList
      query={query}
      skeleton={<SkeletonRows />}
      keyExtractor={({ id }) => id}
      renderItem={({ item: invite }) => (
        <InviteRow
          invite={invite}
          onPress={() => flow.setStep({ name: 'code', role: invite.role, invite })}
        />
      )}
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
  );
}
