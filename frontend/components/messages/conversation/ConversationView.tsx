import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import {
  Icon,
  IconButton,
  Notice,
  OfflineBadge,
  ScreenFooter,
  StackScreen,
  Text,
} from '@/components/ui';
import type { ConversationQueries } from '@/hooks/messages/useConversation';
import { useMessageForm } from '@/hooks/messages/useMessageForm';
import type { Message } from '@/services/api/generated';
import { openDialer } from '@/services/phoneApps';
import { COMPACT_FONT_SCALE } from '@/theme/tokens';
import type { Parties } from '@/utils/domain/messages';
import { formatConversationSubject, formatCorrespondent } from '@/utils/formatting/messages';
import { joinDetails } from '@/utils/formatting/text';

import { MessageComposer } from './MessageComposer';
import { MessageHistory } from './MessageHistory';

function ReadersLine({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-center gap-1.5 px-5 pb-3">
      <Icon name="lock-closed" color="muted" size={12} />
      <Text
        variant="caption"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        className="shrink text-center"
      >
        {names.length > 0
          ? t('messages.readers.named', { names: names.join(', ') })
          : t('messages.readers.office')}
      </Text>
    </View>
  );
}

interface ConversationViewProps {
  conversation: ConversationQueries;
  parties: Parties;
  canWrite: boolean;
}

export function ConversationView({
  conversation,
  parties,
  canWrite,
}: ConversationViewProps): ReactElement {
  const { t } = useTranslation();
  const list = useRef<FlatList<Message>>(null);
  const form = useMessageForm(parties, conversation.id, () =>
    list.current?.scrollToOffset({ offset: 0 }),
  );
  const { parent_phone: phone, parent_has_account, staff_reader_names } = parties;
  const refusalReason = parent_has_account ? null : parties.sms_refusal_reason;
  const showsComposer = canWrite && !refusalReason;

  return (
    <StackScreen
      title={formatCorrespondent(parties)}
      subtitle={joinDetails(
        formatConversationSubject(parties),
        !parent_has_account && t('messages.bySms'),
      )}
      action={
        phone && parties.side === 'staff' ? (
          <IconButton
            icon="call-outline"
            label={t('alerts.contact.callLabel')}
            onPress={() => openDialer(phone)}
          />
        ) : null
      }
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {staff_reader_names && <ReadersLine names={staff_reader_names} />}
        {conversation.history.data && <OfflineBadge query={conversation.history} />}
        <MessageHistory
          ref={list}
          conversation={conversation}
          parties={parties}
          onEdit={showsComposer ? form.appendText : undefined}
        />
        <ScreenFooter>
          {!canWrite && <Notice icon="eye" tone="muted" message={t('messages.readOnly')} />}
          {canWrite && refusalReason && (
            <Notice
              icon="alert-circle"
              tone="warning"
              title={t('messages.unreachable')}
              message={t(`alerts.timeline.notSentReason.${refusalReason}`)}
            />
          )}
          {showsComposer && <MessageComposer parties={parties} form={form} />}
        </ScreenFooter>
      </KeyboardAvoidingView>
    </StackScreen>
  );
}
