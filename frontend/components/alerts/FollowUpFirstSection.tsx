import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, QueryBoundary, SectionHeader, SkeletonRows, TextLink } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { listFollowUpPriorityOptions } from '@/services/api/generated';
import { describeEmptyPriorityList } from '@/utils/domain/alerts';

import { FollowUpCard } from './FollowUpCard';

const VISIBLE_PUPIL_COUNT = 3;

export function FollowUpFirstSection({ schoolId }: { schoolId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool(schoolId);
  const query = useScreenQuery(
    listFollowUpPriorityOptions({ query: { school_id: schoolId, limit: VISIBLE_PUPIL_COUNT } }),
  );
  const openFullList = (): void => navigation.navigate('FollowUpPriority', { schoolId });

  return (
    <View className="gap-2">
      <SectionHeader
        title={t('alerts.priority.title')}
        trailing={
          query.data?.total_count ? (
            <TextLink label={t('common.seeAll')} onPress={openFullList} />
          ) : null
        }
      />
      <QueryBoundary
        isInline
        query={query}
        skeleton={<SkeletonRows isOutlined rowCount={VISIBLE_PUPIL_COUNT} />}
      >
        {({ items }) =>
          items.length > 0 ? (
            items.map((item) => <FollowUpCard key={item.pupil_id} item={item} isCompact />)
          ) : (
            <Notice
              icon="checkmark-circle"
              tone="success"
              message={describeEmptyPriorityList(school)}
            />
          )
        }
      </QueryBoundary>
    </View>
  );
}
