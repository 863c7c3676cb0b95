import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, ScreenScrollView, SectionHeader } from '@/components/ui';
import { usePermissions } from '@/hooks/usePermissions';
import { i18n } from '@/i18n';
import type { MessageRecipient } from '@/services/api/generated';
import { formatPhone } from '@/utils/domain/phones';
import { formatCorrespondent } from '@/utils/formatting/messages';
import { joinDetails } from '@/utils/formatting/text';

import { CorrespondentAvatar } from './CorrespondentAvatar';

/** A supervisor has two conversations with each parent: the office's, and their own. */
function describeRecipient(recipient: MessageRecipient): string | undefined {
  const { side, parent_has_account, parent_phone, teacher_name } = recipient;
  if (side === 'parent') return teacher_name ? i18n.t('common.role.teacher') : undefined;
  return joinDetails(
    i18n.t(teacher_name ? 'messages.inOwnName' : 'messages.forOffice'),
    i18n.t(parent_has_account ? 'messages.inApp' : 'messages.bySms'),
    !parent_has_account && parent_phone && formatPhone(parent_phone),
  );
}

interface RecipientListProps {
  pupilId: string;
  recipients: MessageRecipient[];
  onSelect: (recipient: MessageRecipient) => void;
}

export function RecipientList({ pupilId, recipients, onSelect }: RecipientListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = usePermissions();

  if (recipients.length === 0) {
    const action = {
      label: t('messages.noRecipient.action'),
      onPress: () => navigation.navigate('PupilDetail', { pupilId }, { pop: true }),
    };
    return (
      <EmptyState
        icon="people"
        title={t('messages.noRecipient.title')}
        message={t('messages.noRecipient.message')}
        action={can('manageMembers') ? action : undefined}
      />
    );
  }
  return (
    <ScreenScrollView>
      <SectionHeader title={t('messages.pickRecipient')} />
      {recipients.map((recipient) => (
        <ListRow
          key={`${recipient.parent_member_id} ${recipient.teacher_member_id}`}
          isOutlined
          title={formatCorrespondent(recipient)}
          subtitle={describeRecipient(recipient)}
          leading={<CorrespondentAvatar parties={recipient} />}
          onPress={() => onSelect(recipient)}
        />
      ))}
    </ScreenScrollView>
  );
}
