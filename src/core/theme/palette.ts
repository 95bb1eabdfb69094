/** The meaning of a status colour. A status always shows its word too. */
export type Tone = 'primary' | 'ok' | 'warning' | 'high' | 'danger' | 'critical' | 'neutral';

export const LIGHT_PALETTE = {
  page: '#F7F3E8',
  surface: '#FFFFFF',
  recessed: '#EFE9D8',
  text: '#1A1A1A',
  secondaryText: '#5A5248',
  mutedText: '#6B655B',
  primary: '#1F3A2E',
  onPrimary: '#FFFFFF',
  border: '#D9D1BF',
  outline: '#8A8274',
  accent: '#B98A2E',
  pressed: 'rgba(127, 140, 120, 0.22)',
  backdrop: 'rgba(22, 20, 15, 0.55)',
  tones: {
    primary: { text: '#FFFFFF', fill: '#1F3A2E' },
    ok: { text: '#1F3A2E', fill: '#E8F0EA' },
    warning: { text: '#7A5410', fill: '#F6EBD0' },
    high: { text: '#8F3F0F', fill: '#F9E4D4' },
    danger: { text: '#8B2E2E', fill: '#F3EAEA' },
    critical: { text: '#FFFFFF', fill: '#8B2E2E' },
    neutral: { text: '#5A5248', fill: '#EFE9D8' },
  } satisfies Record<Tone, { text: string; fill: string }>,
  riskMatrix: { low: '#B5CFBD', medium: '#E9D49A', high: '#E8B088', very_high: '#8B2E2E' },
};

export type Palette = typeof LIGHT_PALETTE;

export const DARK_PALETTE: Palette = {
  page: '#16140F',
  surface: '#211E18',
  recessed: '#2C2820',
  text: '#ECE6D6',
  secondaryText: '#B3AA97',
  mutedText: '#9A917E',
  primary: '#7FA98A',
  onPrimary: '#1A1A1A',
  border: '#38332A',
  outline: '#7A725F',
  accent: '#D4B062',
  pressed: 'rgba(236, 230, 214, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  tones: {
    primary: { text: '#1A1A1A', fill: '#7FA98A' },
    ok: { text: '#7FA98A', fill: '#2C3329' },
    warning: { text: '#D4B062', fill: '#38301C' },
    high: { text: '#E5A173', fill: '#3D2A1C' },
    danger: { text: '#E0958D', fill: '#3A2421' },
    critical: { text: '#1A1A1A', fill: '#CE7A72' },
    neutral: { text: '#B3AA97', fill: '#2C2820' },
  },
  riskMatrix: { low: '#3B5241', medium: '#847033', high: '#8F552B', very_high: '#CE7A72' },
};
