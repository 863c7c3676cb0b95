import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';
import { invalidateTopics } from '@/services/invalidation';
import { useTapGuardStore } from '@/stores/tapGuardStore';

export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

/** Testing Library presses through an overlay, so a test reads the guard's state. */
export function isTapGuardActive() {
  return useTapGuardStore.getState().requestCount > 0;
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

/** Lets storage writes, requests and navigation finish after each press. */
export async function pressButtons(user, ...names) {
  for (const name of names) {
    await user.press(getButton(name));
    await advanceTime();
  }
}

export async function pressCheckboxes(user, ...names) {
  for (const name of names) {
    await user.press(await screen.findByRole('checkbox', { name }));
    await advanceTime();
  }
}

export async function selectRadio(user, name) {
  await user.press(await screen.findByRole('radio', { name }));
}

/** value is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateTime(user, label, value) {
  await pressButton(user, new RegExp(`^${label}:`));
  const picker = screen.getByLabelText(`${label} picker`);
  await act(async () => fireEvent.changeText(picker, value));
}

export async function receiveEvent(topic) {
  act(() => void invalidateTopics([{ topic, school_id: 'school-1' }]));
  await advanceTime();
}

/** For a test of absence: a renamed label would make a literal one pass, and an unknown key fails. */
export function getTranslation(key, options = {}) {
  if (!i18n.exists(key, options)) throw new Error(`key=${key} has no translation`);
  return i18n.t(key, options);
}

/** Returns the translation keys, among keys, of the buttons on the screen. */
export function filterShownButtons(...keys) {
  return keys.filter(
    (key) => screen.queryAllByRole('button', { name: getTranslation(key) }).length > 0,
  );
}
