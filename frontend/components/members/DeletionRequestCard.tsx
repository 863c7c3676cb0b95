import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Card, ListRow } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import type { DeletionRequest } from '@/services/api/generated';
import { formatDate, formatInstantDate } from '@/utils/formatting/dates';
import { formatMemberName } from '@/utils/formatting/members';
import { joinDetails } from '@/utils/formatting/text';

import { MemberAvatar } from './MemberAvatar';

interface DeletionRequestCardProps {
  request: DeletionRequest;
  onFinish: () => void;
}

export function DeletionRequestCard({ request, onFinish }: DeletionRequestCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useSchool();
  const isOverdue = request.due_date < useSchoolToday();
  const name = formatMemberName(request);
  const requestedText = t('members.deletion.requested', {
    date: formatInstantDate(request.created_at, timezone, 'dayMonth'),
  });

  return (
    <Card shape="row" className="gap-3">
      <View className="-my-3">
        <ListRow
          title={name}
          subtitle={joinDetails(t(`common.role.${request.role}`), requestedText)}
          leading={<MemberAvatar member={request} />}
        />
      </View>
      <Badge
        icon="time"
        tone={isOverdue ? 'danger' : 'warning'}
        label={t(`members.deletion.${isOverdue ? 'overdue' : 'due'}`, {
          date: formatDate(request.due_date, 'full'),
        })}
        className="self-start"
      />
      <View className="flex-row gap-2">
        <Button
          isCompact
          variant="secondary"
          label={t('members.deletion.openMember')}
          onPress={() => navigation.navigate('MemberDetail', { memberId: request.member_id })}
          className="flex-1"
        />
        <Button
          isCompact
          variant="danger"
          label={t('members.deletion.finish')}
          accessibilityLabel={t('members.deletion.finishLabel', { name })}
          onPress={onFinish}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
