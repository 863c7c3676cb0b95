import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface Confirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: Confirmation | null }>(() => ({
  confirmation: null,
}));

export function cancelConfirmation(): void {
  useConfirmationStore.getState().confirmation?.resolve(false);
}

/** Opens a dialog and resolves to true when the user confirms. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  cancelConfirmation();
  return new Promise((resolvePromise) => {
    const resolve = (isConfirmed: boolean): void => {
      useConfirmationStore.setState({ confirmation: null });
      resolvePromise(isConfirmed);
    };
    useConfirmationStore.setState({ confirmation: { ...request, resolve } });
  });
}
