interface PupilName {
  first_name: string;
  last_name: string;
}

/** "Fatou Diallo" */
export function formatFullName(pupil: PupilName): string {
  return `${pupil.first_name} ${pupil.last_name}`;
}

/** "DIALLO Fatou", for lists in register order. */
export function formatRegisterName(pupil: PupilName): string {
  return `${pupil.last_name.toUpperCase()} ${pupil.first_name}`;
}

const TITLE_PATTERN = /^(\S*\.|\S{1,2}|mme|mlle|mrs|miss|madame?|monsieur|mwalimu) /i;

/** The first word of a member's name, or the whole name when it starts with a title. */
export function getGreetingName(displayName: string): string {
  return TITLE_PATTERN.test(displayName) ? displayName : displayName.replace(/ .*/, '');
}

export function getInitials(name: string): string {
  const initials = name.split(' ').map((word) => [...word][0]);
  return [initials[0], initials.slice(1).at(-1)].join('').toUpperCase();
}

function buildSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replaceAll('-', ' ')
    .toLowerCase();
}

/** True when text contains every word of search, ignoring case and accents. */
export function matchesSearch(text: string, search: string): boolean {
  const key = buildSearchKey(text);
  return buildSearchKey(search)
    .split(' ')
    .every((word) => key.includes(word));
}
