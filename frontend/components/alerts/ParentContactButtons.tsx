import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LetterSheets } from '@/components/messages/LetterSheets';
import { ActionSheet, Button, Notice } from '@/components/ui';
import { useMessageRecipients } from '@/hooks/messages/useMessageLists';
import { useIsServerUnreachable } from '@/hooks/useIsOnline';
import { useSchool } from '@/hooks/useMembership';
import type { ParentContact, Pupil } from '@/services/api/generated';
import { openDialer, openSmsComposer } from '@/services/phoneApps';
import { describeContact } from '@/utils/formatting/members';

const METHOD_ICONS = { call: 'call', text: 'chatbubble' } as const;
const BUTTON_PROPS = { isCompact: true, variant: 'secondary', className: 'grow' } as const;

type ContactMethod = keyof typeof METHOD_ICONS;

interface ParentContactButtonsProps {
  schoolId: string;
  pupil: Pick<Pupil, 'id' | 'first_name' | 'last_name' | 'class_name'>;
  contacts: ParentContact[];
}

export function ParentContactButtons({
  schoolId,
  pupil,
  contacts,
}: ParentContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const school = useSchool(schoolId);
  const recipients = useMessageRecipients(pupil.id);
  const isServerUnreachable = useIsServerUnreachable(recipients.error);
  const [sheetMethod, setSheetMethod] = useState<ContactMethod | null>(null);
  const [isWritingLetter, setIsWritingLetter] = useState(false);
  const [firstContact] = contacts;

  function contactParent(method: ContactMethod, { phone }: ParentContact): Promise<void> {
    if (method === 'call') return openDialer(phone);
    const names = { school: school.name, name: pupil.first_name };
    return openSmsComposer(phone, t('alerts.contact.message', { ...names, lng: school.language }));
  }

  function selectContact(method: ContactMethod): void {
    if (contacts.length > 1) setSheetMethod(method);
    else if (firstContact) void contactParent(method, firstContact);
  }

  /** The phone's own SMS app reaches a family with which no conversation can be opened. */
  function writeMessage(): void {
    const hasNoRecipient = recipients.data ? recipients.data.length === 0 : isServerUnreachable;
    if (hasNoRecipient && firstContact) selectContact('text');
    else navigation.navigate('NewMessage', { pupilId: pupil.id });
  }

  return (
    <View className="gap-2">
      {!firstContact && <Notice icon="call" tone="warning" message={t('alerts.contact.noPhone')} />}
      <View className="flex-row flex-wrap gap-2">
        {firstContact && (
          <Button
            {...BUTTON_PROPS}
            icon={METHOD_ICONS.call}
            label={t('alerts.contact.call')}
            accessibilityLabel={t('alerts.contact.callLabel')}
            onPress={() => selectContact('call')}
          />
        )}
        <Button
          {...BUTTON_PROPS}
          icon={METHOD_ICONS.text}
          label={t('alerts.contact.text')}
          onPress={writeMessage}
        />
        <Button
          {...BUTTON_PROPS}
          icon="print"
          label={t('messages.letter.label')}
          onPress={() => setIsWritingLetter(true)}
        />
      </View>
      {isWritingLetter && (
        <LetterSheets school={school} pupil={pupil} onClose={() => setIsWritingLetter(false)} />
      )}
      {sheetMethod !== null && (
        <ActionSheet
          title={t(`alerts.contact.choose.${sheetMethod}`)}
          actions={contacts.map((contact) => ({
            icon: METHOD_ICONS[sheetMethod],
            ...describeContact(contact),
            onPress: () => contactParent(sheetMethod, contact),
          }))}
          onClose={() => setSheetMethod(null)}
        />
      )}
    </View>
  );
}
