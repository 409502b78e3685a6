import { announceMessage } from './announceMessage';
import { type ToastOptions, useToastStore } from './toastStore';

function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  announceMessage(message);
}

/** `showToast` is stable. A new toast replaces the current one. */
export function useToast(): { showToast: typeof showToast } {
  return { showToast };
}
