/** Slips to cut out, two in a row. Lengths are in millimetres. */

import { toQR } from 'toqr';

import { i18n } from '@/i18n';
import type { Invite, School } from '@/services/api/generated';
import { buildInviteLink } from '@/utils/domain/links';
import { splitIntoChunks } from '@/utils/domain/lists';
import { formatServerUrl } from '@/utils/domain/serverUrls';
import { formatInstantDate } from '@/utils/formatting/dates';
import { formatMemberName } from '@/utils/formatting/members';
import { formatFullName } from '@/utils/formatting/names';

import { buildDocument, type HtmlDocument } from './document';
import { type Markup, markup } from './markup';
import { type Block, estimateCellHeight } from './pagination';
import { COLORS, SECTION_GAP } from './stylesheet';

const COLUMN_COUNT = 2;
const QR_CODE_SIZE = 32;
// In modules. A scanner needs this margin.
const QUIET_ZONE_WIDTH = 4;
const SLIP_PADDING = 3;
const TEXT_WIDTH = 56;
const CODE_HEIGHT = 9;

const STYLES = markup`
  .slips { display: flex; }
  .slip { display: flex; align-items: center; width: 50%; padding: ${SLIP_PADDING}mm; border: 0.2mm dashed ${COLORS.muted}; }
  .slip div { flex: 1; min-width: 0; }
  .code { font: bold 17pt/${CODE_HEIGHT}mm monospace; letter-spacing: 1mm; }
`;

interface InviteSlipsData {
  school: School;
  serverUrl: string;
  /** Undefined for the teachers' slips. */
  className: string | undefined;
  invites: Invite[];
}

function renderQrCode(text: string): Markup {
  const modules = toQR(text);
  const width = Math.sqrt(modules.length);
  const squares = Array.from(modules, (isDark, index) =>
    isDark ? `M${index % width} ${Math.floor(index / width)}h1v1h-1z` : '',
  );
  const [origin, size] = [-QUIET_ZONE_WIDTH, width + 2 * QUIET_ZONE_WIDTH];
  return markup`
    <svg width="${QR_CODE_SIZE}mm" height="${QR_CODE_SIZE}mm" viewBox="${origin} ${origin} ${size} ${size}" shape-rendering="crispEdges" aria-hidden="true">
      <path d="${squares.join('')}"/>
    </svg>`;
}

/** A parent's slip names the children who can take it home. */
function formatRecipient(invite: Invite, className: string | undefined): string {
  const pupils = invite.pupils.filter(({ class_name }) => class_name === className);
  if (pupils.length === 0) return formatMemberName(invite);
  const family = i18n.t('members.parentOf', { name: pupils.map(formatFullName).join(', ') });
  return invite.display_name ? `${family} (${invite.display_name})` : family;
}

function buildSlip(invite: Invite, { school, serverUrl, className }: InviteSlipsData): Block {
  const link = buildInviteLink(serverUrl, invite.code);
  const recipient = formatRecipient(invite, className);
  const instructions = i18n.t('members.batch.slips.instructions', { school: school.name });
  const date = formatInstantDate(invite.expires_at, school.timezone, 'dayMonth');
  const validity = i18n.t('members.invite.validity', { date });
  const textHeight = estimateCellHeight(
    TEXT_WIDTH,
    [recipient, instructions, formatServerUrl(link)],
    [validity],
  );
  return {
    height: Math.max(QR_CODE_SIZE, textHeight + CODE_HEIGHT) + 2 * SLIP_PADDING + 1,
    content: markup`
      <div class="slip">
        ${renderQrCode(link)}
        <div>
          <b>${recipient}</b>
          <p>${instructions}</p>
          <p>${formatServerUrl(link)}</p>
          <p class="code">${invite.code}</p>
          <small>${validity}</small>
        </div>
      </div>`,
  };
}

export function buildInviteSlipsDocument(data: InviteSlipsData): HtmlDocument {
  const { school, className, invites } = data;
  const collator = new Intl.Collator(i18n.language);
  const slips = [...invites]
    .sort((first, second) =>
      collator.compare(formatRecipient(first, className), formatRecipient(second, className)),
    )
    .map((invite) => buildSlip(invite, data));
  const blocks = splitIntoChunks(slips, COLUMN_COUNT).map((row) => ({
    height: Math.max(...row.map(({ height }) => height)),
    content: markup`<div class="slips">${row.map(({ content }) => content)}</div>`,
  }));

  return buildDocument({
    title: i18n.t('members.batch.slips.documentTitle'),
    subject: school.name,
    period: className,
    orientation: 'portrait',
    updatedAt: Date.now(),
    sections: [
      {
        blocks,
        frameHeight: SECTION_GAP,
        renderBlocks: (contents) => markup`<section>${contents}</section>`,
      },
    ],
    styles: STYLES,
  });
}
