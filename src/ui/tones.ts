import type { ColorToken } from './tokens';

/** A text colour and the fill on which it has a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { className: 'bg-muted', color: 'secondary' },
  accent: { className: 'bg-accent-subtle', color: 'accent' },
  success: { className: 'bg-success-subtle', color: 'success' },
  warning: { className: 'bg-warning-subtle', color: 'warning' },
  danger: { className: 'bg-danger-subtle', color: 'danger' },
  'summary-success': { className: 'bg-summary-success-subtle', color: 'summary-success' },
  'summary-warning': { className: 'bg-summary-warning-subtle', color: 'summary-warning' },
  'summary-danger': { className: 'bg-summary-danger-subtle', color: 'summary-danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type Tone = keyof typeof TONES;
