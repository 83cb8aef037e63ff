import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';
import { buildStackOptions } from '../theme/libraryThemes';

// Android's threshold of a large screen, for the shorter side.
const MIN_TABLET_POINTS = 600;

/** Returns the `screenOptions` of a stack. Phones stay upright, and tablets rotate. */
export function useStackOptions() {
  const theme = useTheme();
  const { width, height } = useWindowDimensions();
  const isTablet = Math.min(width, height) >= MIN_TABLET_POINTS;
  return {
    ...buildStackOptions(theme),
    orientation: isTablet ? 'default' : 'portrait_up',
  };
}
