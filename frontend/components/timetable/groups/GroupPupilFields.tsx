import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, CheckRow, ListRow, SectionHeader, TextLink } from '@/components/ui';
import type { GroupCandidate } from '@/utils/domain/groups';
import { setIncluded } from '@/utils/domain/lists';
import { formatRegisterName } from '@/utils/formatting/names';

interface GroupPupilsProps {
  pupilIds: string[];
  onChange: (pupilIds: string[]) => void;
}

/** The number of ticked pupils, and a shortcut to tick all or none. */
export function GroupPupilsHeader({
  candidates,
  pupilIds,
  onChange,
}: GroupPupilsProps & { candidates: GroupCandidate[] }): ReactElement {
  const { t } = useTranslation();
  const availableIds = candidates
    .filter(({ overlappingGroupName }) => !overlappingGroupName)
    .map(({ pupil_id }) => pupil_id);
  const selectionKey = availableIds.length < candidates.length ? 'selectOthers' : 'selectAll';
  const isEmpty = pupilIds.length === 0;
  return (
    <SectionHeader
      title={t('common.pupilCount', { count: pupilIds.length })}
      trailing={
        <TextLink
          label={t(`groups.${isEmpty ? selectionKey : 'selectNone'}`)}
          onPress={() => onChange(isEmpty ? availableIds : [])}
        />
      }
    />
  );
}

export function GroupPupilRow({
  candidate,
  pupilIds,
  onChange,
}: GroupPupilsProps & { candidate: GroupCandidate }): ReactElement {
  const { t } = useTranslation();
  const { pupil_id, overlappingGroupName, registration_number } = candidate;
  const isSelected = pupilIds.includes(pupil_id);
  const title = formatRegisterName(candidate);
  const rowProps = {
    title,
    subtitle: overlappingGroupName
      ? t('groups.inOtherGroup', { name: overlappingGroupName })
      : (registration_number ?? undefined),
    leading: <Avatar name={title} />,
  };
  if (overlappingGroupName && !isSelected) return <ListRow {...rowProps} titleColor="muted" />;
  return (
    <CheckRow
      {...rowProps}
      value={isSelected}
      onChange={(isIncluded) => onChange(setIncluded(pupilIds, pupil_id, isIncluded))}
    />
  );
}
