import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui';
import type { Parties } from '@/utils/domain/messages';
import { formatPupilName } from '@/utils/formatting/messages';

export function CorrespondentAvatar({ parties }: { parties: Parties }): ReactElement {
  const { side, teacher_name, parent_name } = parties;
  const name = side === 'parent' ? teacher_name : (parent_name ?? formatPupilName(parties));
  return <Avatar name={name} icon="school" />;
}
