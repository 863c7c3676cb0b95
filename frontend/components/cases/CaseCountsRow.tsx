import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconCircle, ListRow } from '@/components/ui';
import { useCaseCounts } from '@/hooks/cases/useCaseCounts';
import { describeCaseCounts } from '@/utils/formatting/cases';

export function CaseCountsRow({ schoolId }: { schoolId: string }): ReactElement | null {
  const navigation = useNavigation();
  const counts = useCaseCounts(schoolId);
  if (!counts || counts.open_count + counts.due_count === 0) return null;
  return (
    <ListRow
      isOutlined
      title={describeCaseCounts(counts)}
      leading={<IconCircle name="flag" tone={counts.due_count > 0 ? 'danger' : 'accent'} />}
      onPress={() => navigation.navigate('FollowUpPriority', { schoolId })}
    />
  );
}
