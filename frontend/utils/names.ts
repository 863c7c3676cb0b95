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
