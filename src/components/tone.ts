import type { TextColor } from './text';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { surfaceClassName: string; color: TextColor }> = {
  neutral: { surfaceClassName: 'bg-surface-muted', color: 'content' },
  success: { surfaceClassName: 'bg-success-surface', color: 'success-content' },
  warning: { surfaceClassName: 'bg-warning-surface', color: 'warning-content' },
  danger: { surfaceClassName: 'bg-danger-surface', color: 'danger-content' },
};
