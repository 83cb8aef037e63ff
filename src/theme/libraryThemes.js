// The theme in the formats of Paper, React Navigation and react-native-calendars.
import { fontFamilies, typography } from './typography';

// PaperProvider supplies the rest. Importing MD3LightTheme would bundle every Paper component.
export function buildPaperTheme({ colorScheme, colors }) {
  return { dark: colorScheme === 'dark', colors };
}

export function buildNavigationTheme({ colorScheme, colors }) {
  return {
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.divider,
      notification: colors.alert,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.extrabold, fontWeight: 'normal' },
    },
  };
}

export function buildCalendarTheme({ colors }) {
  return {
    calendarBackground: colors.surface,
    monthTextColor: colors.text,
    dayTextColor: colors.text,
    todayTextColor: colors.primary,
    textDisabledColor: colors.inputBorder,
    textInactiveColor: colors.textMuted,
    textSectionTitleColor: colors.textMuted,
    selectedDayBackgroundColor: colors.primary,
    selectedDayTextColor: colors.onPrimary,
    textDayFontFamily: fontFamilies.medium,
    textDayFontWeight: 'normal',
    textDayHeaderFontFamily: fontFamilies.semibold,
    textMonthFontFamily: fontFamilies.bold,
    textMonthFontWeight: 'normal',
  };
}

export function buildStackOptions({ colors }) {
  return {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTintColor: colors.text,
    headerTitleStyle: typography.heading,
  };
}
