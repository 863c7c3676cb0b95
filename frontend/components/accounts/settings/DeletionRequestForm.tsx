import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconCircle,
  ListRow,
  Notice,
  RowGroup,
  ScreenFooter,
  ScreenScrollView,
  SelectField,
  Text,
} from '@/components/ui';
import {
  NO_SUCCESSOR,
  useDeletionRequestForm,
} from '@/hooks/accounts/settings/useDeletionRequestForm';
import { useQueuedRollCount } from '@/hooks/rolls/sync/useQueuedRollCount';
import { useAccount } from '@/hooks/useMembership';
import type { Member } from '@/services/api/generated';
import { formatMemberName } from '@/utils/formatting/members';

const EFFECTS = [
  { key: 'access', icon: 'lock-closed', tone: 'danger' },
  { key: 'erasure', icon: 'trash', tone: 'danger' },
  { key: 'records', icon: 'school', tone: 'accent' },
] as const;

export function DeletionRequestForm({ staff }: { staff: Member[] }): ReactElement {
  const { t } = useTranslation();
  const { memberships } = useAccount();
  const queuedRollCount = useQueuedRollCount();
  const { form, isLastAdmin, candidates } = useDeletionRequestForm(staff);
  const hasCandidates = candidates.length > 0;

  return (
    <>
      <ScreenScrollView>
        {queuedRollCount > 0 && (
          <Notice
            icon="cloud-offline"
            tone="warning"
            title={`${t('settings.queuedRollCount', { count: queuedRollCount })}.`}
            message={t('settings.deletion.queuedMessage')}
          />
        )}
        {isLastAdmin && (
          <Notice
            icon="key"
            tone="warning"
            title={t('settings.deletion.lastAdmin')}
            message={t(`settings.deletion.${hasCandidates ? 'successorRequest' : 'noCandidate'}`)}
          />
        )}
        {hasCandidates && (
          <SelectField
            label={t('settings.deletion.successor')}
            options={[
              ...candidates.map((member) => ({
                value: member.id,
                label: formatMemberName(member),
                description: t(`common.role.${member.role}`),
              })),
              {
                value: NO_SUCCESSOR,
                label: t('settings.deletion.noSuccessor'),
                description: t('settings.deletion.noSuccessorDescription'),
              },
            ]}
            {...form.bindField('successor_member_id')}
          />
        )}
        <RowGroup>
          {EFFECTS.map(({ key, icon, tone }) => (
            <ListRow
              key={key}
              title={t(`settings.deletion.effects.${key}.title`)}
              subtitle={t(`settings.deletion.effects.${key}.description`)}
              leading={<IconCircle name={icon} tone={tone} />}
            />
          ))}
        </RowGroup>
        <Text variant="secondary">
          {t(`settings.deletion.${memberships.length > 1 ? 'otherMemberships' : 'lastMembership'}`)}
        </Text>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="danger"
          label={t('settings.deletion.label')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
      </ScreenFooter>
    </>
  );
}
