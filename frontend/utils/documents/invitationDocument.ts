import { i18n } from '@/i18n';
import type { Pupil, School } from '@/services/api/generated';
import type { Invitation } from '@/utils/domain/messages';
import { formatPhone } from '@/utils/domain/phones';
import { formatDate } from '@/utils/formatting/dates';
import { formatFullName } from '@/utils/formatting/names';
import { capitalizeText, joinDetails } from '@/utils/formatting/text';

import { buildFileName, buildHtmlDocument, type HtmlDocument } from './document';
import { markup } from './markup';
import { COLORS } from './stylesheet';

const STYLES = markup`
  .letter { width: 210mm; padding: 20mm 22mm 0; font-size: 11.5pt; line-height: 6.5mm; }
  .letter > p, .slip p { margin-top: 5mm; }
  .letter h2 { height: auto; margin-top: 8mm; font-size: 14pt; }
  .date, .sender { text-align: right; }
  .appointment { padding: 4mm; border: 0.25mm solid ${COLORS.muted}; border-radius: 4mm; font-size: 14pt; font-weight: bold; text-align: center; }
  .slip { margin-top: 22mm; border-top: 0.3mm dashed ${COLORS.muted}; }
  .box { display: inline-block; width: 4mm; height: 4mm; margin-right: 2mm; border: 0.3mm solid; vertical-align: middle; }
  .box + .box { margin-left: 10mm; }
  .signature { padding-bottom: 8mm; border-bottom: 0.25mm solid ${COLORS.muted}; }
`;

export interface InvitationData {
  school: School;
  pupil: Pick<Pupil, 'first_name' | 'last_name' | 'class_name'>;
  invitation: Invitation;
  senderName: string;
  today: string;
}

/** A classmate or a neighbour can carry the letter, so it gives no reason for the meeting. */
export function buildInvitationDocument(data: InvitationData): HtmlDocument {
  const { school, pupil, senderName, today } = data;
  const { date, time, language } = data.invitation;
  const t = i18n.getFixedT(language, 'translation', 'messages.letter');
  const name = formatFullName(pupil);
  const phone = school.phone && formatPhone(school.phone);
  const appointment = capitalizeText(
    t('appointment', { date: formatDate(date, 'long', language), time }),
  );

  const body = markup`
    <div class="letter">
      <header><div><h1>${school.name}</h1><p>${joinDetails(school.city, phone)}</p></div></header>
      <p class="date">${t('placeAndDate', { city: school.city, date: formatDate(today, 'full', language) })}</p>
      <p>${t('addressee', { name, className: pupil.class_name })}</p>
      <h2>${t('title')}</h2>
      <p>${t('greeting')}</p>
      <p>${t('invitation', { name: pupil.first_name })}</p>
      <p class="appointment">${appointment}</p>
      <p>${phone ? t('alternativeByPhone', { phone }) : t('alternative')}</p>
      <p>${t('closing')}</p>
      <p class="sender"><b>${senderName}</b></p>
      <div class="slip">
        <p><b>${t('slip')}</b><br>${joinDetails(name, pupil.class_name, appointment)}</p>
        <p><i class="box"></i>${t('willCome')}<i class="box"></i>${t('needsOtherTime')}</p>
        <p class="signature">${t('signature')}</p>
      </div>
    </div>`;
  const fileName = buildFileName(t('title'), name);
  return buildHtmlDocument({ fileName, orientation: 'portrait', language, styles: STYLES, body });
}
