import type { TextStyle } from 'react-native';

export const TONES = ['neutral', 'accent', 'good', 'warning', 'bad'] as const;
export type Tone = (typeof TONES)[number];

/** `fill` draws bars and shapes; `text` keeps a contrast of 4.5:1 on `tint`, the card and the page. */
export interface ToneColors {
  fill: string;
  text: string;
  tint: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  page: string;
  card: string;
  sheet: string;
  hairline: string;
  /** The unfilled part of a bar. */
  track: string;
  /** The edge of an input, at 3:1 against the page. */
  outline: string;
  text: string;
  muted: string;
  button: string;
  dangerButton: string;
  onButton: string;
  scrim: string;
}

const tone = (fill: string, text: string): ToneColors => ({ fill, text, tint: `${fill}26` });

export const palettes: Record<'light' | 'dark', Colors> = {
  light: {
    page: '#ffffff',
    card: '#f1f5f9',
    sheet: '#ffffff',
    hairline: '#e2e8f0',
    track: '#d8e0ea',
    outline: '#8391a7',
    text: '#0f172a',
    muted: '#475569',
    button: '#4f46e5',
    dangerButton: '#b91c1c',
    onButton: '#ffffff',
    scrim: '#0f172a99',
    neutral: tone('#64748b', '#475569'),
    accent: tone('#6366f1', '#4338ca'),
    good: tone('#22c55e', '#166534'),
    warning: tone('#f59e0b', '#92400e'),
    bad: tone('#ef4444', '#b91c1c'),
  },
  dark: {
    page: '#0a0f1e',
    card: '#111827',
    sheet: '#0d1424',
    hairline: '#1f2937',
    track: '#273244',
    outline: '#5b6a82',
    text: '#ffffff',
    muted: '#94a3b8',
    button: '#4f46e5',
    dangerButton: '#b91c1c',
    onButton: '#ffffff',
    scrim: '#000000b3',
    neutral: tone('#64748b', '#cbd5e1'),
    accent: tone('#6366f1', '#818cf8'),
    good: tone('#22c55e', '#4ade80'),
    warning: tone('#f59e0b', '#fbbf24'),
    bad: tone('#ef4444', '#fca5a5'),
  },
};

export const space = { xs: 4, sm: 8, gap: 12, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;

/** On a tablet or a desktop the app keeps a phone's proportions. */
export const MAX_PAGE_WIDTH = 640;

export const typeScale = {
  hero: { fontSize: 48, lineHeight: 54, fontWeight: '900', letterSpacing: -1.2 },
  display: { fontSize: 32, lineHeight: 38, fontWeight: '900', letterSpacing: -0.6 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  chip: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;
