import type { Tone } from '@/theme/useToneColor';

/** Background and foreground pairs of chips, icon tiles and banners. */
export const TINTS = {
  neutral: { className: 'bg-surface-muted', foreground: 'default' },
  accent: { className: 'bg-accent', foreground: 'on-accent' },
  info: { className: 'bg-info-surface', foreground: 'info' },
  success: { className: 'bg-success-surface', foreground: 'success' },
  warning: { className: 'bg-warning-surface', foreground: 'warning' },
  danger: { className: 'bg-danger-surface', foreground: 'danger' },
} satisfies Record<string, { className: string; foreground: Tone }>;

export type Tint = keyof typeof TINTS;
