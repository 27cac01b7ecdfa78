export type Color = `#${string}`;

export const colors = {
  header: '#96D2D3',
  primary: '#127A75',
  primarySoft: '#E6F7F5',
  accent: '#59C6C0',
  background: '#F7FAFC',
  surface: '#FFFFFF',
  surfaceTint: '#F4FBFA',
  border: '#E9EEF2',
  leadBorder: '#D3EEEC',
  inputBorder: '#8494A1',
  text: '#24323F',
  textMuted: '#526170',
  textInverse: '#FFFFFF',
  profileHeader: '#FCDE9D',
  danger: '#B42318',
  badge: '#5B4D96',
  transparent: '#00000000',
} as const;

/** Text and fill pairs, each with a contrast ratio above 4.5:1. */
export const tones = {
  teal: { text: '#127A75', fill: '#E6F7F5' },
  yellow: { text: '#7A4B00', fill: '#FEF3C7' },
  red: { text: '#B42318', fill: '#FFE9E7' },
  grey: { text: '#526170', fill: '#EEF2F5' },
  purple: { text: '#5B4D96', fill: '#EEEBF8' },
  lime: { text: '#4F5C0A', fill: '#F1F5D6' },
  pink: { text: '#9C2457', fill: '#FFF0F6' },
} as const;

export type Tone = keyof typeof tones;

/** Fills for action tiles and charts; `colors.text` is legible on each. */
export const tileColors = {
  yellow: '#FFD24D',
  purple: '#B9B0E3',
  teal: '#7FD4CF',
  pink: '#F5A9C8',
  orange: '#FFB079',
  lime: '#C8D36E',
} as const;

export const avatarColors = ['#FCDE9D', '#C9C2EA', '#F8C6DB', '#BDE8E5', '#DCE39A', '#FFCFAB'] as const;

export const illustrationColors = {
  frontBoot: '#FFC211',
  frontTrim: '#FF9244',
  backBoot: '#887CBC',
  backTrim: '#5B4D96',
  pinkDot: '#F08EB7',
  limeDot: '#B4C14B',
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { field: 12, button: 14, tile: 16, card: 20, dialog: 28, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  largeButton: 56,
  rail: 96,
  listPane: 310,
  sidePanel: 324,
  form: 720,
} as const;

export const shadows = {
  card: '0 4px 12px rgba(89, 198, 192, 0.12)',
  raised: '0 2px 6px rgba(36, 50, 63, 0.10)',
  overlay: '0 8px 24px rgba(36, 50, 63, 0.24)',
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const MOTION_DURATION_MILLISECONDS = 180;
