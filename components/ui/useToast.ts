import { AccessibilityInfo } from 'react-native';

import { hideToast, type ToastOptions, useToastStore } from './toastStore';

function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
}

const TOAST_ACTIONS = { showToast, hideToast };

/** Both functions are stable. A new toast replaces the current one. */
export function useToast(): typeof TOAST_ACTIONS {
  return TOAST_ACTIONS;
}
