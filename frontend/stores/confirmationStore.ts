import { create } from 'zustand';

import { i18n } from '@/i18n';

import { startTapGuard } from './tapGuardStore';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationRequest {
  /** Undefined when the dialog is dismissed without either button. */
  resolve: (isConfirmed: boolean | undefined) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function buildDeletionConfirmation(title: string, message: string): ConfirmationRequest {
  return { title, message, confirmLabel: i18n.t('common.delete'), isDestructive: true };
}

export function cancelConfirmation(): void {
  useConfirmationStore.getState().confirmation?.resolve(undefined);
}

/** Opens a dialog and resolves to true when the user confirms. */
export async function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  return (await requestChoice(request)) ?? false;
}

/** For a dialog whose two buttons both act. Resolves to undefined when it is dismissed. */
export function requestChoice(request: ConfirmationRequest): Promise<boolean | undefined> {
  cancelConfirmation();
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean | undefined): void => {
      useConfirmationStore.setState({ confirmation: null });
      startTapGuard();
      resolvePromise(isConfirmed);
    };
    useConfirmationStore.setState({ confirmation: { ...request, resolve } });
    startTapGuard();
  });
}
