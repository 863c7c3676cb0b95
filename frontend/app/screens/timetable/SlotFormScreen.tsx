import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/stack';
import { SlotForm } from '@/components/timetable/SlotForm';
import { ForbiddenState, QueryBoundary, SkeletonFields, StackScreen } from '@/components/ui';
import { useClassName } from '@/hooks/pupils/classes/useClasses';
import { useSchool } from '@/hooks/useMembership';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { getSlotListOptions } from '@/services/queries/timetable';

export function SlotFormScreen({ route }: ScreenProps<'SlotForm'>): ReactElement {
  const { t } = useTranslation();
  const { classId, slotId, cell } = route.params;
  const school = useSchool();
  // This list keeps the slot after it ends, so the form stays mounted while it saves a successor.
  const slots = useScreenQuery(getSlotListOptions(school.id, { class_id: classId }));
  const slot = slots.data?.find(({ id }) => id === slotId);
  const header = {
    title: t(`timetable.form.${slotId ? 'editTitle' : 'newTitle'}`),
    subtitle: useClassName(classId),
  };

  if (slot || !slotId) return <SlotForm {...header} classId={classId} slot={slot} cell={cell} />;
  return (
    <StackScreen {...header}>
      <QueryBoundary query={slots} skeleton={<SkeletonFields fieldCount={5} />}>
        {() => <ForbiddenState />}
      </QueryBoundary>
    </StackScreen>
  );
}
