import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { InviteEveryoneRow } from '@/components/members/InviteEveryoneRow';
import { InviteFlowSheets } from '@/components/members/InviteFlowSheets';
import { InviteList } from '@/components/members/InviteList';
import { MemberList } from '@/components/members/MemberList';
import { IconButton, IconCircle, ListRow, SegmentedTabs, StackScreen } from '@/components/ui';
import { useInviteFlow } from '@/hooks/members/useInviteFlow';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getMemberCountsOptions } from '@/services/api/generated';
import { joinDetails } from '@/utils/formatting/text';

const TABS = ['staff', 'parents', 'invites'] as const;

export function MembersScreen({ navigation, route }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'staff';
  const inviteFlow = useInviteFlow();
  const { data: counts } = useScreenQuery(
    getMemberCountsOptions({ query: { school_id: useSchool().id } }),
  );
  const unreachableRow = counts?.unreachable_pupil_count ? (
    <ListRow
      isOutlined
      title={t('members.unreachable.title')}
      subtitle={t('members.unreachable.summary', { count: counts.unreachable_pupil_count })}
      leading={<IconCircle name="notifications-off" tone="warning" />}
      onPress={() => navigation.navigate('UnreachableFamilies')}
    />
  ) : null;
  const importRow = (
    <ListRow
      isOutlined
      title={t('imports.staff.title')}
      leading={<IconCircle name="cloud-upload" />}
      onPress={() => navigation.navigate('ImportStaff')}
    />
  );

  return (
    <StackScreen
      title={t('members.title')}
      subtitle={
        counts &&
        joinDetails(
          t('members.staffCount', { count: counts.staff_count }),
          t('members.parentCount', { count: counts.parent_count }),
        )
      }
      action={
        <IconButton
          icon="person-add-outline"
          label={t('members.invite.label')}
          onPress={() => inviteFlow.setStep({ name: 'role' })}
        />
      }
    >
      <View className="px-5 pb-3">
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`members.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      {tab === 'invites' ? (
        <InviteList flow={inviteFlow} />
      ) : (
        <MemberList
          key={tab}
          isStaff={tab === 'staff'}
          header={
            <View className="gap-2">
              <InviteEveryoneRow isForParents={tab === 'parents'} />
              {tab === 'parents' ? unreachableRow : importRow}
            </View>
          }
          onInviteParent={() => inviteFlow.setStep({ name: 'pupil' })}
        />
      )}
      <InviteFlowSheets flow={inviteFlow} />
    </StackScreen>
  );
}
