import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { NoFilterMatches } from '@/components/alerts/NoFilterMatches';
import { CallListSheet } from '@/components/cases/CallListSheet';
import { FollowUpCard } from '@/components/cases/FollowUpCard';
import { PriorityFilterChips, type PriorityFilters } from '@/components/cases/PriorityFilterChips';
import {
  CompletedState,
  PagedList,
  SegmentedTabs,
  SheetButton,
  SkeletonCards,
  StackScreen,
} from '@/components/ui';
import { useCaseCounts } from '@/hooks/cases/useCaseCounts';
import { useSchool } from '@/hooks/useMembership';
import { usePermissions } from '@/hooks/usePermissions';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import type { FollowUpGroup } from '@/services/api/generated';
import { listFollowUpPriorityInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { describeCaseCounts, describeEmptyGroup } from '@/utils/formatting/cases';

const PAGE_SIZE = 30;
const GROUPS: FollowUpGroup[] = ['cases', 'watch', 'away'];

export function FollowUpPriorityScreen({ route }: ScreenProps<'FollowUpPriority'>): ReactElement {
  const { t } = useTranslation();
  const { schoolId, assigneeId, group: initialGroup = 'cases' } = route.params;
  const school = useSchool(schoolId);
  const canWorkOnCases = usePermissions(schoolId).can('workOnCases');
  const [group, setGroup] = useState<FollowUpGroup>(canWorkOnCases ? initialGroup : 'watch');
  const [filters, setFilters] = useState<PriorityFilters>({ assignee_member_id: assigneeId });
  const listFilters = {
    ...filters,
    school_id: schoolId,
    group: canWorkOnCases ? group : undefined,
  };
  const query = useScreenInfiniteQuery(
    listFollowUpPriorityInfiniteOptions({ query: { ...listFilters, limit: PAGE_SIZE } }),
  );
  const counts = useCaseCounts(schoolId);
  const pupilCount = query.data?.pages[0]?.total_count ?? 0;

  const pupilCountLabel =
    pupilCount > 0 ? t('common.pupilCount', { count: pupilCount }) : undefined;
  const emptyState = Object.values(filters).some(Boolean) ? (
    <NoFilterMatches onClear={() => setFilters({})} />
  ) : (
    <CompletedState
      icon="checkmark-done"
      title={t(`cases.list.empty.${group}.title`)}
      message={describeEmptyGroup(group, school)}
    />
  );

  return (
    <StackScreen
      title={t('cases.list.title')}
      subtitle={counts ? describeCaseCounts(counts) : pupilCountLabel}
      action={
        canWorkOnCases &&
        pupilCount > 0 && (
          <SheetButton
            icon="print-outline"
            label={t('printing.open')}
            renderSheet={(onClose) => (
              <CallListSheet school={school} filters={listFilters} onClose={onClose} />
            )}
          />
        )
      }
    >
      <View className="gap-1 px-5 pb-1">
        {canWorkOnCases && (
          <SegmentedTabs
            options={GROUPS.map((value) => ({ value, label: t(`cases.list.groups.${value}`) }))}
            value={group}
            onChange={setGroup}
          />
        )}
        <PriorityFilterChips schoolId={schoolId} filters={filters} onChange={setFilters} />
      </View>
      <PagedList
        query={query}
        skeleton={<SkeletonCards />}
        key={JSON.stringify(listFilters)}
        keyExtractor={({ pupil_id }) => pupil_id}
        renderItem={({ item }) => <FollowUpCard item={item} />}
        ListEmptyComponent={emptyState}
      />
    </StackScreen>
  );
}
