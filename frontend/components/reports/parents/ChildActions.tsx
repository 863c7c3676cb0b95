import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useWriteMessage } from '@/hooks/messages/useWriteMessage';
import { useSchool } from '@/hooks/useMembership';
import type { Child } from '@/services/api/generated';
import { openDialer } from '@/services/phoneApps';

function selectMainAction(child: Child, canCall: boolean): 'call' | 'explain' | undefined {
  if (child.open_alert_kinds.length > 0) return canCall ? 'call' : 'explain';
  const hasUnexcusedDay = child.week_days.some(
    ({ status }) => status === 'absent' || status === 'partly_absent',
  );
  return hasUnexcusedDay ? 'explain' : undefined;
}

export function ChildActions({ child }: { child: Child }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useSchool(child.school_id);
  const writeMessage = useWriteMessage(child.id);
  const mainAction = selectMainAction(child, Boolean(phone));
  return (
    <View className="gap-2">
      {phone ? (
        <Button
          isCompact
          variant={mainAction === 'call' ? 'primary' : 'secondary'}
          icon="call"
          label={t('parents.callSchool')}
          onPress={() => openDialer(phone)}
        />
      ) : null}
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="secondary"
          icon="chatbubble"
          label={t('parents.write')}
          accessibilityLabel={t('messages.writeTo.parent')}
          onPress={writeMessage}
          className="grow"
        />
        {!child.withdrawn && (
          <Button
            isCompact
            variant={mainAction === 'explain' ? 'primary' : 'secondary'}
            icon="document-text"
            label={t('parents.explain')}
            accessibilityLabel={t('excuses.form.parent.title')}
            onPress={() => navigation.navigate('ExcuseForm', { pupilId: child.id })}
            className="grow"
          />
        )}
      </View>
    </View>
  );
}
