import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import { useSchool } from '@/hooks/useMembership';
import type { Parties } from '@/utils/domain/messages';
import { formatInvitation, formatPupilName } from '@/utils/formatting/messages';

import { InvitationSheet } from '../InvitationSheet';

interface ReadyTextChipsProps {
  parties: Parties;
  onSelect: (text: string) => void;
}

/** Proposes texts in the parent's language. */
export function ReadyTextChips({ parties, onSelect }: ReadyTextChipsProps): ReactElement {
  const { t } = useTranslation();
  const school = useSchool(parties.school_id);
  const [isInviting, setIsInviting] = useState(false);
  const { pupil_first_name: name, parent_language: language = school.language } = parties;
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          label={t('messages.invitation.label')}
          onPress={() => setIsInviting(true)}
        />
        <Chip
          role="button"
          label={t('messages.welcomeBack.label')}
          onPress={() => onSelect(t('messages.welcomeBack.body', { name, lng: language }))}
        />
      </ChipRow>
      {isInviting && (
        <InvitationSheet
          pupilName={formatPupilName(parties)}
          initialLanguage={language}
          submitLabel={t('messages.invitation.useText')}
          onSubmit={(invitation) => {
            setIsInviting(false);
            onSelect(formatInvitation(invitation, name));
          }}
          onClose={() => setIsInviting(false)}
        />
      )}
    </>
  );
}
