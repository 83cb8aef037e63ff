import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStyleHook, useTheme } from '../../theme';
import { buildPaperTheme } from '../../theme/libraryThemes';
import ToastHost from '../ui/ToastHost';
import WriteNoticeDialog from './WriteNoticeDialog';

/** The providers that the kit's components need. */
export default function UiProvider({ children }) {
  const styles = useStyles();
  const theme = useTheme();
  const paperTheme = useMemo(() => buildPaperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {/* Preloading opens the iOS keyboard for an instant, and this mounts once per session. */}
        <KeyboardProvider preload={false}>
          <StatusBar style="auto" />
          <PaperProvider theme={paperTheme}>
            {children}
            <WriteNoticeDialog />
          </PaperProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
