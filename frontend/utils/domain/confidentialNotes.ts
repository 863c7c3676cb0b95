/** Matches a note, and a timeline event that holds one. */
function isConfidentialNote(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if ('note' in value) return isConfidentialNote(value.note);
  return 'cause' in value && 'is_confidential' in value && value.is_confidential === true;
}

/** A JSON.stringify replacer for data that goes to AsyncStorage, which is not encrypted. */
export function omitConfidentialNotes(_key: string, value: unknown): unknown {
  return Array.isArray(value) ? value.filter((item) => !isConfidentialNote(item)) : value;
}
