const slate = {
  50: '#f8fafc',
  100: '#f1f5f9',
  200: '#e2e8f0',
  300: '#cbd5e1',
  500: '#64748b',
  600: '#475569',
  900: '#0f172a',
};
const gray = { 700: '#374151', 800: '#1f2937', 900: '#111827' };
const indigo = {
  100: '#e0e7ff',
  200: '#c7d2fe',
  300: '#a5b4fc',
  600: '#4f46e5',
  700: '#4338ca',
  900: '#312e81',
};

/** Colours by role, from Tailwind's scales. Each text role has a contrast of 4.5 on its grounds. */
export const LIGHT = {
  page: slate[50],
  card: '#ffffff',
  border: slate[200],
  text: slate[900],
  muted: slate[600],
  /** Accent as text or an icon. */
  accent: indigo[700],
  /** Accent as a ground, under `onFill`. */
  fill: indigo[600],
  onFill: '#ffffff',
  group: indigo[100],
  groupActive: indigo[200],
  input: 'rgba(99, 102, 241, 0.12)',
  switchOff: slate[500],
  danger: '#b91c1c',
  dangerFill: '#b91c1c',
  dangerGround: '#fee2e2',
  success: '#166534',
  successGround: '#dcfce7',
  warning: '#854d0e',
  warningGround: '#fef9c3',
  mutedGround: slate[200],
};
export type Colors = typeof LIGHT;

export const DARK: Colors = {
  page: gray[900],
  card: gray[800],
  border: gray[700],
  text: slate[100],
  muted: slate[300],
  accent: indigo[300],
  fill: indigo[600],
  onFill: '#ffffff',
  group: indigo[900],
  groupActive: indigo[700],
  input: 'rgba(129, 140, 248, 0.18)',
  switchOff: slate[500],
  danger: '#fca5a5',
  dangerFill: '#b91c1c',
  dangerGround: '#450a0a',
  success: '#86efac',
  successGround: '#052e16',
  warning: '#fde047',
  warningGround: '#422006',
  mutedGround: gray[700],
};

export type Tone = 'accent' | 'danger' | 'success' | 'warning' | 'muted';

/** The tinted ground that goes under a tone. */
export const groundOf = (colors: Colors, tone: Tone): string =>
  tone === 'accent' ? colors.group : colors[`${tone}Ground`];
