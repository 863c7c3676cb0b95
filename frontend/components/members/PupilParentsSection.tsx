import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, QueryBoundary, RowGroup, SectionHeader, SkeletonRows } from '@/components/ui';
import { useScreenQuery } from '@/hooks/useScreenQuery';
import type { Pupil } from '@/services/api/generated';
import { getMemberListOptions } from '@/services/queries/members';
import { formatPhone } from '@/utils/domain/phones';

import { AddParentButton } from './AddParentButton';
import { MemberRow } from './MemberRow';
import { SmsSetupButton } from './SmsSetupButton';

/** For an admin only. */
export function PupilParentsSection({ pupil }: { pupil: Pupil }): ReactElement {
  const { t } = useTranslation();
  const scope = { school_id: pupil.school_id, pupil_id: pupil.id };
  const parentsQuery = useScreenQuery(getMemberListOptions({ ...scope, role: 'parent' }));
  const phone = pupil.parent_phone;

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
            {phone !== null && (
              <SmsSetupButton
                scope={scope}
                formatLabel={() => t('members.parents.usePhone', { phone: formatPhone(phone) })}
              />
            )}
            <AddParentButton pupil={pupil} parents={parents} />
          </>
        )}
      </QueryBoundary>
    </View>
  );
}
