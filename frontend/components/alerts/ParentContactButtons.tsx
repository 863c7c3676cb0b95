import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, Button, Notice } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { ParentContact } from '@/services/api/generated';
import { openDialer, openSmsComposer } from '@/services/phoneApps';
import { formatPhone } from '@/utils/domain/phones';

const METHODS = ['call', 'text'] as const;
type ContactMethod = (typeof METHODS)[number];

const METHOD_ICONS = { call: 'call', text: 'chatbubble' } as const;

interface ParentContactButtonsProps {
  schoolId: string;
  pupilFirstName: string;
  contacts: ParentContact[];
}

export function ParentContactButtons({
  schoolId,
  pupilFirstName,
  contacts,
}: ParentContactButtonsProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool(schoolId);
  const [sheetMethod, setSheetMethod] = useState<ContactMethod | null>(null);
  const [firstContact] = contacts;
  if (!firstContact)
    return <Notice icon="call" tone="warning" message={t('alerts.contact.noPhone')} />;

  function contactParent(method: ContactMethod, { phone }: ParentContact): Promise<void> {
    if (method === 'call') return openDialer(phone);
    const names = { school: school.name, name: pupilFirstName };
    return openSmsComposer(phone, t('alerts.contact.message', { ...names, lng: school.language }));
  }

  return (
    <View className="flex-row gap-2">
      {METHODS.map((method) => (
        <Button
          key={method}
          isCompact
          variant="secondary"
          icon={METHOD_ICONS[method]}
          label={t(`alerts.contact.${method}`)}
          onPress={() =>
            contacts.length > 1 ? setSheetMethod(method) : contactParent(method, firstContact)
          }
          className="flex-1"
        />
      ))}
      {sheetMethod !== null && (
        <ActionSheet
          title={t(`alerts.contact.choose.${sheetMethod}`)}
          actions={contacts.map((contact) => ({
            icon: METHOD_ICONS[sheetMethod],
            label: contact.name ?? t('common.role.parent'),
            description: formatPhone(contact.phone),
            onPress: () => contactParent(sheetMethod, contact),
          }))}
          onClose={() => setSheetMethod(null)}
        />
      )}
    </View>
  );
}
