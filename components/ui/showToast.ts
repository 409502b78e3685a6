import { announceMessage } from './announceMessage';
import { type ToastOptions, useToastStore } from './toastStore';

/** A new toast replaces the current one. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  announceMessage(message);
}
