/** Each tone pairs a background with a foreground of at least 4.5:1 contrast. */
export const TONES = {
  neutral: { backgroundClass: 'bg-fill', color: 'secondary' },
  accent: { backgroundClass: 'bg-accentWash', color: 'accent' },
  good: { backgroundClass: 'bg-goodWash', color: 'good' },
  caution: { backgroundClass: 'bg-cautionWash', color: 'caution' },
  danger: { backgroundClass: 'bg-dangerWash', color: 'danger' },
  /** For a label over a map. */
  overlay: { backgroundClass: 'bg-page', color: 'text' },
} as const;

export type Tone = keyof typeof TONES;
