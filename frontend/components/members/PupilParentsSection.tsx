import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Notice,
  QueryBoundary,
  RowGroup,
  SectionHeader,
  SkeletonRows,
} from '@/components/ui';
import { getMemberListOptions } from '@/hooks/members/useMembers';
import { useSmsParentPreview } from '@/hooks/members/useSmsParents';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { Pupil } from '@/services/api/generated';
import { formatPhone } from '@/utils/phones';

import { AddParentButton } from './AddParentButton';
import { MemberRow } from './MemberRow';
import { SmsParentsSheet } from './SmsParentsSheet';

/** For an admin only. */
export function PupilParentsSection({ pupil }: { pupil: Pupil }): ReactElement {
  const { t } = useTranslation();
  const scope = { school_id: pupil.school_id, pupil_id: pupil.id };
  const parentsQuery = useScreenQuery(getMemberListOptions({ ...scope, role: 'parent' }));
  const isPhoneLinkable = Boolean(useSmsParentPreview(scope).data?.pupil_count);
  const [isSmsSheetOpen, setIsSmsSheetOpen] = useState(false);

  return (
    <View className="gap-3">
      <SectionHeader title={t('members.parents.title')} />
      <QueryBoundary isInline query={parentsQuery} skeleton={<SkeletonRows rowCount={1} />}>
        {(parents) => (
          <>
            {!parents.some((parent) => parent.active && parent.notification_channel) && (
              <Notice
                icon="notifications-off"
                tone="warning"
                message={t('members.parents.unreachable')}
              />
            )}
            {parents.length > 0 && (
              <RowGroup>
                {parents.map((parent) => (
                  <MemberRow key={parent.id} member={parent} />
                ))}
              </RowGroup>
            )}
            {isPhoneLinkable && pupil.parent_phone !== null && (
              <Button
                isCompact
                icon="chatbubble"
                label={t('members.parents.usePhone', { phone: formatPhone(pupil.parent_phone) })}
                onPress={() => setIsSmsSheetOpen(true)}
              />
            )}
            <AddParentButton pupil={pupil} parents={parents} />
          </>
        )}
      </QueryBoundary>
      {isSmsSheetOpen && <SmsParentsSheet scope={scope} onClose={() => setIsSmsSheetOpen(false)} />}
    </View>
  );
}
