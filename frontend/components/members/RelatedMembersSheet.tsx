import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  CheckRow,
  IconCircle,
  Notice,
  QueryBoundary,
  Sheet,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import { i18n } from '@/i18n';
import { combineQueries } from '@/services/api/combineQueries';
import {
  listRelatedMembersOptions,
  type MemberRelation,
  type RelatedMember,
} from '@/services/api/generated';
import { setIncluded } from '@/utils/domain/lists';
import { hasPermission } from '@/utils/domain/permissions';
import {
  formatLinkedPupils,
  formatMemberName,
  formatParentDetails,
} from '@/utils/formatting/members';

import { ROLE_ICONS } from './MemberAvatar';

const RELATIONS: MemberRelation[] = ['same_account', 'same_phone'];

interface RelatedMembersSheetProps {
  memberId: string;
  title: string;
  message: string;
  confirmLabel: string;
  /** Selects the related records to which the action can also apply. */
  isCandidate: (member: RelatedMember) => boolean;
  isBusy: boolean;
  onConfirm: (relatedMemberIds: string[]) => void;
  onClose: () => void;
}

function describeMember(member: RelatedMember): { title: string; subtitle: string } {
  if (member.relation === 'same_phone')
    return { title: formatMemberName(member), subtitle: formatParentDetails(member) };
  return {
    title: i18n.t(`common.role.${member.role}`),
    subtitle: hasPermission(member, 'manageMembers')
      ? i18n.t('members.related.adminHint')
      : formatLinkedPupils(member.pupils ?? []),
  };
}

/** Confirms an action on a member. It includes each related record that the admin leaves checked. */
export function RelatedMembersSheet({
  memberId,
  title,
  message,
  confirmLabel,
  isCandidate,
  isBusy,
  onConfirm,
  onClose,
}: RelatedMembersSheetProps): ReactElement {
  const { t } = useTranslation();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  // A cached list could omit a record, which would then keep its access.
  const query = useScreenQuery({
    ...listRelatedMembersOptions({ path: { member_id: memberId } }),
    refetchOnMount: 'always',
  });
  const isCurrent = query.isFetchedAfterMount && query.isSuccess;
  const candidates = query.data?.items.filter(isCandidate) ?? [];
  const includedIds = candidates.map(({ id }) => id).filter((id) => !excludedIds.includes(id));

  function renderGroup(relation: MemberRelation): ReactElement | null {
    const members = candidates.filter((member) => member.relation === relation);
    if (members.length === 0) return null;
    return (
      <View key={relation}>
        <Text role="heading" weight="semibold">
          {t(`members.related.${relation}.title`)}
        </Text>
        <Text variant="secondary">{t(`members.related.${relation}.hint`)}</Text>
        {members.map((member) => (
          <CheckRow
            key={member.id}
            {...describeMember(member)}
            leading={<IconCircle name={ROLE_ICONS[member.role]} />}
            value={includedIds.includes(member.id)}
            onChange={(isIncluded) =>
              setExcludedIds((ids) => setIncluded(ids, member.id, !isIncluded))
            }
          />
        ))}
      </View>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Notice icon="warning" tone="danger" message={message} />
      <QueryBoundary
        isInline
        query={combineQueries([query], isCurrent ? includedIds : undefined)}
        skeleton={<SkeletonRows rowCount={1} />}
      >
        {() => (
          <>
            {RELATIONS.map(renderGroup)}
            {/* Not a footer: the admin must pass every included record to reach it. */}
            <Button
              variant="danger"
              label={confirmLabel}
              isBusy={isBusy}
              onPress={() => onConfirm(includedIds)}
            />
          </>
        )}
      </QueryBoundary>
    </Sheet>
  );
}
