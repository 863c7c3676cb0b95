// ASCII only and without credentials, so that the host that is shown is the one that is contacted.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d][a-z\d-]*(?:\.[a-z\d][a-z\d-]*)*(?::\d{1,5})?)((?:\/[\w~-][\w.~-]*)*)\/*$/i;
const INVITE_PAGE_PATTERN = /\/join([?#].*)?$/;
// A longer address could push its real domain out of the confirmation dialog.
const MAX_URL_LENGTH = 100;

/** Returns the canonical form of a server's address or of its invite link. It defaults to HTTPS. */
export function parseServerUrl(text: string): string | undefined {
  const match = SERVER_URL_PATTERN.exec(text.trim().replace(INVITE_PAGE_PATTERN, ''));
  if (!match || match[0].length > MAX_URL_LENGTH) return undefined;
  const [, scheme = 'https', host, path] = match;
  return `${scheme}://${host}`.toLowerCase().replace(/^(https:.*):443$/, '$1') + path;
}

export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '');
}
