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
  QueryBoundary,
  ScreenFooter,
  ScreenList,
  SelectField,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useUnreachablePupilPages } from '@/hooks/members/useMemberLists';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import { useSchool } from '@/hooks/useMembership';
import { listPageItems } from '@/services/api/pagination';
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
  const query = useUnreachablePupilPages(classId);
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
      <QueryBoundary query={query} skeleton={<SkeletonRows />}>
        {({ pages }) => (
          <ScreenList
            data={listPageItems(pages)}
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
            pagination={query}
            ItemSeparatorComponent={Divider}
            ListEmptyComponent={
              <CompletedState
                icon="checkmark-done"
                title={t('members.unreachable.emptyTitle')}
                message={t('members.unreachable.emptyMessage')}
              />
            }
          />
        )}
      </QueryBoundary>
      {counts !== undefined && counts.linkable_count > 0 && (
        <ScreenFooter>
          <Button
            label={t('members.unreachable.setUp', { count: counts.linkable_count })}
            onPress={() => setIsSheetOpen(true)}
          />
        </ScreenFooter>
      )}
      {isSheetOpen && (
        <SmsParentsSheet
          scope={{ school_id: schoolId, class_id: classId }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </StackScreen>
  );
}
