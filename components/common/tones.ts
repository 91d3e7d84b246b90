/** The text color and matching background of pills, notices and icon badges. */
export const TONES = {
  neutral: { color: 'muted', backgroundClass: 'bg-subtle' },
  primary: { color: 'primary', backgroundClass: 'bg-primary-tint' },
  success: { color: 'success', backgroundClass: 'bg-success-tint' },
  warning: { color: 'warning', backgroundClass: 'bg-warning-tint' },
  error: { color: 'error', backgroundClass: 'bg-error-tint' },
} as const;

export type Tone = keyof typeof TONES;
