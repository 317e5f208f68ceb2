import { useColorScheme } from 'react-native';
import type { CredentialState } from '../../domain/credential/credentialState';

export type Tone = CredentialState | 'accent' | 'neutral';

const LIGHT_COLORS = {
  background: '#F6F5F1',
  surface: '#FFFFFF',
  surfaceMuted: '#EEECE6',
  border: '#E4E2DB',
  inputBorder: '#7F8797',
  text: '#141C2B',
  textSecondary: '#586173',
  accent: '#2150C8',
  onAccent: '#FFFFFF',
  accentBackground: '#E7EDFC',
  card: '#16264A',
  onCard: '#FFFFFF',
  onCardSecondary: '#B9C6E6',
  onCardMuted: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(13, 18, 28, 0.52)',
  tone: {
    expired: { text: '#B3261E', background: '#FCE9E7', chart: '#B3261E' },
    missing: { text: '#6B3FB8', background: '#F0EAFB', chart: '#6B3FB8' },
    expiring: { text: '#8F5200', background: '#FDF0D7', chart: '#BD7200' },
    ready: { text: '#17693F', background: '#E1F3E8', chart: '#2E9A62' },
    accent: { text: '#2150C8', background: '#E7EDFC', chart: '#2150C8' },
    neutral: { text: '#586173', background: '#EEECE6', chart: '#7F8797' },
  },
};

export type Colors = typeof LIGHT_COLORS;

const DARK_COLORS: Colors = {
  background: '#0D121C',
  surface: '#171E2C',
  surfaceMuted: '#222B3C',
  border: '#283246',
  inputBorder: '#7F8797',
  text: '#F1F3F8',
  textSecondary: '#9FA9BC',
  accent: '#8FB0FF',
  onAccent: '#0D121C',
  accentBackground: '#1D2B4D',
  card: '#1E3263',
  onCard: '#FFFFFF',
  onCardSecondary: '#B9C6E6',
  onCardMuted: 'rgba(255, 255, 255, 0.14)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  tone: {
    expired: { text: '#FF9A90', background: '#3B1C1D', chart: '#FF9A90' },
    missing: { text: '#C5A8FF', background: '#2B2246', chart: '#C5A8FF' },
    expiring: { text: '#F5BE5B', background: '#382B12', chart: '#F5BE5B' },
    ready: { text: '#74D6A1', background: '#14301F', chart: '#4FBF86' },
    accent: { text: '#8FB0FF', background: '#1D2B4D', chart: '#8FB0FF' },
    neutral: { text: '#9FA9BC', background: '#222B3C', chart: '#7F8797' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  field: 12,
  button: 14,
  card: 16,
  credentialCard: 22,
  sheet: 24,
  pill: 999,
} as const;

/**
 * Each name is both the PostScript name (iOS) and the asset file name (Android).
 * Do not add `fontWeight`: Android would look for a differently named file.
 */
export const fontFamily = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.7;

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** The credential card is navy in both themes, so a state drawn on it takes its dark colour. */
export function getOnCardStateColor(state: CredentialState): string {
  return DARK_COLORS.tone[state].chart;
}
