import { focusManager, onlineManager } from '@tanstack/react-query';

/** Reports, now and at each change, whether the app is in the foreground and online. */
export function subscribeToActivity(listener: (isActive: boolean) => void): () => void {
  const notifyListener = (): void => listener(focusManager.isFocused() && onlineManager.isOnline());
  const unsubscribeFromFocus = focusManager.subscribe(notifyListener);
  const unsubscribeFromNetwork = onlineManager.subscribe(notifyListener);
  notifyListener();
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
  };
}
