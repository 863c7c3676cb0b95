import { create } from 'zustand';

interface Toast {
  id: number;
  message: string;
  kind: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState(({ toast }) => ({ toast: { id: (toast?.id ?? 0) + 1, message, kind } }));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
