import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, darkShadows, lightColors, lightShadows } from './colors';

function buildTheme(colorScheme, colors, shadows) {
  // A tone pairs a text color with the container on which it has 4.5:1 contrast.
  const tones = {
    primary: {
      color: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    success: {
      color: colors.success,
      backgroundColor: colors.successContainer,
    },
    warning: {
      color: colors.warning,
      backgroundColor: colors.warningContainer,
    },
    error: { color: colors.error, backgroundColor: colors.errorContainer },
    info: { color: colors.info, backgroundColor: colors.infoContainer },
    neutral: { color: colors.textMuted, backgroundColor: colors.surfaceMuted },
  };
  return { colorScheme, colors, shadows, tones };
}

const THEMES = {
  light: buildTheme('light', lightColors, lightShadows),
  dark: buildTheme('dark', darkColors, darkShadows),
};

export function useTheme() {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}

/** Creates a hook that returns the current theme's style sheet. */
export function createStyleHook(buildStyles) {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(THEMES.light)),
    dark: StyleSheet.create(buildStyles(THEMES.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
