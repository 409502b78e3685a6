import { create } from 'zustand';

import type { ButtonAction } from './Button';

export interface ToastOptions {
  tone?: 'success' | 'info' | 'error';
  action?: ButtonAction;
}

export interface Toast extends ToastOptions {
  message: string;
}

interface ToastState {
  toast: Toast | null;
  /** The heights of the visible bars at the bottom of the window. */
  insets: readonly { height: number }[];
  /** Open sheets in opening order. They cover the root view, so the last one draws the toast. */
  sheetIds: readonly string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, insets: [], sheetIds: [] }));

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
