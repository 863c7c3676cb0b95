import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { InviteBatchPanel } from '@/components/members/InviteBatchPanel';
import {
  EmptyState,
  QueryBoundary,
  SegmentedTabs,
  SelectField,
  SkeletonCards,
  StackScreen,
} from '@/components/ui';
import { useClasses } from '@/hooks/pupils/classes/useClasses';
import { useClassOptions } from '@/hooks/pupils/classes/useClassOptions';
import { useSchool } from '@/hooks/useMembership';

const AUDIENCES = ['teachers', 'parents'] as const;

export function InviteEveryoneScreen({
  navigation,
  route,
}: ScreenProps<'InviteEveryone'>): ReactElement {
  const { t } = useTranslation();
  const isForParents = route.params?.isForParents ?? false;
  const schoolId = useSchool().id;
  const classQuery = useClasses(schoolId);
  const classOptions = useClassOptions(schoolId);
  const [classId, setClassId] = useState<string>();
  const classOption = classOptions.find(({ value }) => value === classId) ?? classOptions[0];

  return (
    <StackScreen title={t('members.batch.title')}>
      <View className="gap-3 px-5 pb-3">
        <SegmentedTabs
          options={AUDIENCES.map((value) => ({ value, label: t(`members.batch.${value}.tab`) }))}
          value={isForParents ? 'parents' : 'teachers'}
          onChange={(value) => navigation.setParams({ isForParents: value === 'parents' })}
        />
        {isForParents && classOption && (
          <SelectField
            label={t('members.batch.class')}
            options={classOptions}
            value={classOption.value}
            onChange={setClassId}
          />
        )}
      </View>
      {isForParents && !classOption ? (
        <QueryBoundary query={classQuery} skeleton={<SkeletonCards />}>
          {() => (
            <EmptyState
              icon="people"
              title={t('members.batch.noClassTitle')}
              message={t('members.batch.noClassMessage')}
            />
          )}
        </QueryBoundary>
      ) : (
        <InviteBatchPanel classOption={isForParents ? classOption : undefined} />
      )}
    </StackScreen>
  );
}
