import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { SmsParentsSheet } from '@/components/members/SmsParentsSheet';
import {
  Avatar,
  Button,
  CompletedState,
  Divider,
  ListRow,
  PagedList,
  ScreenFooter,
  SelectField,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import { useSchool } from '@/hooks/useMembership';
import { useScreenInfiniteQuery } from '@/hooks/useScreenQuery';
import { listUnreachablePupilsInfiniteOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { PAGE_SIZE } from '@/services/api/pagination';
import { formatRegisterName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

export function UnreachableFamiliesScreen({
  navigation,
  route,
}: ScreenProps<'UnreachableFamilies'>): ReactElement {
  const { t } = useTranslation();
  const classId = route.params?.classId;
  const schoolId = useSchool().id;
  const classOptions = useClassOptions(schoolId);
  const scope = { school_id: schoolId, class_id: classId };
  const query = useScreenInfiniteQuery(
    listUnreachablePupilsInfiniteOptions({ query: { ...scope, limit: PAGE_SIZE } }),
  );
  const counts = query.data?.pages[0];
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <StackScreen
      title={t('members.unreachable.title')}
      subtitle={
        counts?.total_count ? t('common.pupilCount', { count: counts.total_count }) : undefined
      }
    >
      <View className="px-5 pb-3">
        <SelectField
          label={t('members.unreachable.classFilter')}
          options={[{ value: '', label: t('members.unreachable.allClasses') }, ...classOptions]}
          value={classId ?? ''}
          onChange={(value) => navigation.setParams({ classId: value || undefined })}
        />
      </View>
      <PagedList
        query={query}
        skeleton={<SkeletonRows />}
        keyExtractor={({ id }) => id}
        renderItem={({ item: pupil }) => (
          <ListRow
            title={formatRegisterName(pupil)}
            subtitle={joinDetails(
              pupil.class_name,
              t(`members.unreachable.reasons.${pupil.reason}`),
            )}
            leading={<Avatar name={formatRegisterName(pupil)} />}
            onPress={() => navigation.navigate('PupilDetail', { pupilId: pupil.id })}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <CompletedState
            icon="checkmark-done"
            title={t('members.unreachable.emptyTitle')}
            message={t('members.unreachable.emptyMessage')}
          />
        }
      />
      {counts !== undefined && counts.linkable_count > 0 && (
        <ScreenFooter>
          <Button
            label={t('members.unreachable.setUp', { count: counts.linkable_count })}
            onPress={() => setIsSheetOpen(true)}
          />
        </ScreenFooter>
      )}
      {isSheetOpen && <SmsParentsSheet scope={scope} onClose={() => setIsSheetOpen(false)} />}
    </StackScreen>
  );
}
