import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, QueryBoundary, SectionHeader, SkeletonCards, TextLink } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listFollowUpPriorityOptions } from '@/services/api/generated';
import { describeEmptyGroup } from '@/utils/formatting/cases';

import { CaseCountsRow } from './CaseCountsRow';
import { FollowUpCard } from './FollowUpCard';

const VISIBLE_PUPIL_COUNT = 3;

interface FollowUpPreviewProps {
  schoolId: string;
  /** The member's own id, to list only their cases. */
  assigneeId?: string;
}

/** The first pupils of the follow-up list, for a Home screen. */
export function FollowUpPreview({ schoolId, assigneeId }: FollowUpPreviewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useScreenQuery(
    listFollowUpPriorityOptions({
      query: { school_id: schoolId, assignee_member_id: assigneeId, limit: VISIBLE_PUPIL_COUNT },
    }),
  );
  const school = useSchool(schoolId);
  const emptyMessage = assigneeId
    ? t('cases.list.noOwnCases')
    : describeEmptyGroup('watch', school);
  const total = query.data?.total_count ?? 0;
  // Cases rank first, so a list that starts without one has only pupils to watch.
  const [firstItem] = query.data?.items ?? [];
  const group = firstItem?.case || firstItem?.next_step ? 'cases' : 'watch';
  // A pupil to watch has no assignee.
  const listParams = { schoolId, group, assigneeId: total > 0 ? assigneeId : undefined } as const;

  return (
    <View className="gap-2">
      <SectionHeader
        title={t(assigneeId ? 'cases.list.ownTitle' : 'cases.list.title')}
        trailing={
          (total > 0 || assigneeId !== undefined) && (
            <TextLink
              label={
                assigneeId && total > VISIBLE_PUPIL_COUNT
                  ? t('cases.list.seeAll', { total })
                  : t('common.seeAll')
              }
              onPress={() => navigation.navigate('FollowUpPriority', listParams)}
            />
          )
        }
      />
      <CaseCountsRow schoolId={schoolId} />
      <QueryBoundary isInline query={query} skeleton={<SkeletonCards cardCount={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((item) => <FollowUpCard key={item.pupil_id} item={item} isCompact />)
          ) : (
            <Notice icon="flag" tone="muted" message={emptyMessage} />
          )
        }
      </QueryBoundary>
    </View>
  );
}
