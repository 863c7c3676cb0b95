import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { PromotionEditor } from '@/components/pupils/classes/PromotionEditor';
import {
  QueryBoundary,
  SkeletonFields,
  SkeletonMetrics,
  SkeletonRows,
  StackScreen,
} from '@/components/ui';
import { useClassWithPupils } from '@/hooks/pupils/classes/useClassWithPupils';

const SKELETON = (
  <>
    <SkeletonFields fieldCount={1} />
    <SkeletonMetrics />
    <SkeletonRows />
  </>
);

export function NewYearScreen({ route }: ScreenProps<'NewYear'>): ReactElement {
  const { t } = useTranslation();
  const query = useClassWithPupils(route.params.classId);
  return (
    <StackScreen title={t('classes.newYear.title')} subtitle={query.data?.classGroup.name}>
      <QueryBoundary query={query} skeleton={SKELETON}>
        {(data) => <PromotionEditor {...data} />}
      </QueryBoundary>
    </StackScreen>
  );
}
