/** Keeps unsaved input, in memory only, from a 401 until the next sign-in. */

import type { NavigationState } from '@react-navigation/native';

type FieldValues = Record<string, unknown>;

interface OpenForm {
  /** Identifies the form again once its screen is reopened. */
  formKey: string;
  changes: FieldValues;
  navigationState: NavigationState | undefined;
}

interface Interruption {
  userId: string;
  memberId: string | undefined;
  navigationState: NavigationState;
  changesByFormKey: Map<string, FieldValues>;
}

const openFormReaders = new Set<() => OpenForm>();
let interruption: Interruption | undefined;

/** Returns a function that unregisters the form. */
export function registerOpenForm(readForm: () => OpenForm): () => void {
  openFormReaders.add(readForm);
  return () => openFormReaders.delete(readForm);
}

export function discardInterruption(): void {
  interruption = undefined;
}

/** Records the open forms' unsaved changes. Call it before the session's screens close. */
export function recordInterruption(userId: string, memberId: string | undefined): void {
  const forms = [...openFormReaders]
    .map((readForm) => readForm())
    .filter(({ changes }) => Object.keys(changes).length > 0);
  const navigationState = forms[0]?.navigationState;
  const changesByFormKey = new Map(forms.map(({ formKey, changes }) => [formKey, changes]));
  interruption = navigationState && { userId, memberId, navigationState, changesByFormKey };
}

/** Returns the user's interruption, and discards that of any other user. */
export function claimInterruption(userId: string): Interruption | undefined {
  if (interruption?.userId !== userId) discardInterruption();
  return interruption;
}

/** Returns the form's recorded changes, once. */
export function takeInterruptedChanges(formKey: string): FieldValues | undefined {
  const changes = interruption?.changesByFormKey.get(formKey);
  interruption?.changesByFormKey.delete(formKey);
  return changes;
}
