/** Builds and parses links on the app's URL scheme. */

import dayjs from 'dayjs';

import { ISO_DATE_FORMAT } from './dates';
import { parseServerUrl } from './serverUrls';

const LINK_PREFIX = 'nipo://';

// Not anchored at the start: a development client puts its own address before the path.
const PATH_PATTERN = /\/(pupils|alerts|rolls|invites)(?:\/([\w-]*))?(?:\/([\w-]+))?(?![\w-])/;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const INVITE_CODE_PATTERN = /^[\dA-Z]{6}$/;

/** A screen of the root stack. */
export type Link =
  | { name: 'PupilDetail'; params: { pupilId: string } }
  | { name: 'AlertDetail'; params: { alertId: string } }
  | { name: 'TakeRoll'; params: { slotId: string; date?: string } }
  | { name: 'JoinSchool'; params: { code: string }; serverUrl?: string };

export function buildPupilLink(pupilId: string): string {
  return `${LINK_PREFIX}pupils/${pupilId}`;
}

/** The server's invite page, which opens the app with its address and the code. */
export function buildInviteLink(serverUrl: string, code: string): string {
  return `${serverUrl}/join#${code}`;
}

/** Returns the code of a link that buildInviteLink built. */
export function findInviteCode(link: string): string | undefined {
  const code = link.trim().split('#')[1]?.toUpperCase() ?? '';
  return INVITE_CODE_PATTERN.test(code) ? code : undefined;
}

function parseInviteLink(url: string, code: string): Link | 'malformed' {
  const server = new URLSearchParams(/\?([^#]*)/.exec(url)?.[1]).get('server');
  const serverUrl = server === null ? undefined : parseServerUrl(server);
  if (!INVITE_CODE_PATTERN.test(code) || (server !== null && !serverUrl)) return 'malformed';
  return { name: 'JoinSchool', params: { code }, serverUrl };
}

function isIsoDate(text: string): boolean {
  return dayjs(text).format(ISO_DATE_FORMAT) === text;
}

/** Returns null for a URL that names no screen, such as the one of a plain launch. */
export function parseLink(url: string): Link | 'malformed' | null {
  const [, resource, parameter = '', date] = PATH_PATTERN.exec(url) ?? [];
  if (resource === undefined) return null;

  if (resource === 'invites') return parseInviteLink(url, parameter.toUpperCase());
  const id = parameter.toLowerCase();
  if (!UUID_PATTERN.test(id)) return 'malformed';
  if (resource === 'pupils') return { name: 'PupilDetail', params: { pupilId: id } };
  if (resource === 'alerts') return { name: 'AlertDetail', params: { alertId: id } };
  // Falling back to the default date would open another lesson's roll.
  if (date !== undefined && !isIsoDate(date)) return 'malformed';
  return { name: 'TakeRoll', params: { slotId: id, date } };
}
