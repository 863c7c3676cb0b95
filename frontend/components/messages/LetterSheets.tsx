import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentSheet } from '@/components/reports/printing/DocumentActions';
import { useMembership } from '@/hooks/useMembership';
import { useSchoolToday } from '@/hooks/useSchoolClock';
import { buildInvitationDocument, type InvitationData } from '@/utils/documents/invitationDocument';
import type { Invitation } from '@/utils/domain/messages';
import { formatDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { joinDetails } from '@/utils/formatting/text';

import { InvitationSheet } from './InvitationSheet';

interface LetterSheetsProps extends Pick<InvitationData, 'school' | 'pupil'> {
  onClose: () => void;
}

/** Asks for a meeting's date and time, then prints or shares its invitation. */
export function LetterSheets({ school, pupil, onClose }: LetterSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { display_name: senderName } = useMembership();
  const today = useSchoolToday(school.id);
  const [invitation, setInvitation] = useState<Invitation>();
  const pupilName = formatFullName(pupil);

  if (!invitation) {
    return (
      <InvitationSheet
        pupilName={pupilName}
        initialLanguage={school.language}
        submitLabel={t('common.continue')}
        onSubmit={setInvitation}
        onClose={onClose}
      />
    );
  }
  const data = { school, pupil, invitation, senderName, today };
  return (
    <DocumentSheet
      title={t('messages.letter.title')}
      subtitle={joinDetails(pupilName, formatDate(invitation.date, 'short'), invitation.time)}
      buildDocument={() => buildInvitationDocument(data)}
      onClose={onClose}
    />
  );
}
