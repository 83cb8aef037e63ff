import brand from './brand.json';

const sharedColors = {
  accent: '#8b77ff',
  chartSecondary: '#24799f',
  chartWarning: '#f59e0b',
  chartAlert: '#9f1239',
  overage: '#ef4444',
  alert: '#dc2626',
  onAlert: '#ffffff',
  onGradient: '#ffffff',
  // The page of a PDF, in both themes.
  paper: '#ffffff',
  gradientMotif: 'rgba(255, 255, 255, 0.11)',
  // Text and icons on a white element that sits on the gradient.
  brand: brand.color,
  brandAlert: '#9f1239',
};

export const lightColors = {
  ...sharedColors,
  background: brand.lightBackground,
  surface: '#ffffff',
  surfaceMuted: '#f1f5f9',
  text: '#0f172a',
  textMuted: '#5b6880',
  divider: '#e8ebf5',
  inputBorder: '#d5d9ea',
  primary: '#6450dc',
  onPrimary: '#ffffff',
  primaryContainer: '#f1efff',
  success: '#15803d',
  successContainer: '#dcfce7',
  warning: '#a16207',
  warningContainer: '#fef9c3',
  error: '#b91c1c',
  errorContainer: '#fee2e2',
  info: '#1d4ed8',
  infoContainer: '#dbeafe',
  backdrop: 'rgba(15, 23, 42, 0.45)',
  ripple: 'rgba(15, 23, 42, 0.12)',
};

export const darkColors = {
  ...sharedColors,
  background: brand.darkBackground,
  surface: '#191b2e',
  surfaceMuted: '#23263d',
  text: '#f1f3fb',
  textMuted: '#a3abc4',
  divider: '#2a2d47',
  inputBorder: '#3a3e5e',
  primary: '#b0a3ff',
  onPrimary: '#17123a',
  primaryContainer: '#2b2757',
  success: '#6ee7a0',
  successContainer: '#12331f',
  warning: '#fcd34d',
  warningContainer: '#3a2e0c',
  error: '#fca5a5',
  errorContainer: '#431a1d',
  info: '#93c5fd',
  infoContainer: '#172a4d',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  ripple: 'rgba(255, 255, 255, 0.16)',
};

export const gradients = {
  brand: brand.gradient,
  alert: ['#be123c', '#b3194f', '#86198f'],
  // Darkens a photo behind white text.
  photoScrim: [
    'rgba(15, 23, 42, 0)',
    'rgba(15, 23, 42, 0.5)',
    'rgba(15, 23, 42, 0.82)',
  ],
};

export const lightShadows = {
  card: '0 4px 14px rgba(100, 80, 220, 0.08)',
  // Falls only below a row, so that it does not tint the row above.
  lastRow: '0 10px 14px -6px rgba(100, 80, 220, 0.08)',
  raised: '0 8px 16px rgba(100, 80, 220, 0.24)',
  alert: '0 8px 16px rgba(190, 18, 60, 0.24)',
  tabBar: '0 -4px 16px rgba(15, 23, 42, 0.07)',
};

export const darkShadows = {};
