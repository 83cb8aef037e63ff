import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../stores/connectivityStore';
import { createStyleHook } from '../../theme';
import { READABLE_COLUMN } from '../../theme/metrics';
import { DataAgeContext, useOldestUpdate } from './dataAge';
import FixedHeader from './FixedHeader';
import Footer from './Footer';
import { FooterHeightContext } from './footerHeight';
import OfflineBanner from './OfflineBanner';

/**
 * The frame of every signed-in screen. `header` stays above the scrolling children, and `footer`
 * stays above the keyboard and the home indicator. A screen whose rows must not move sets
 * `hasOfflineBanner` to false, and reports that state itself.
 */
export default function Screen({
  header,
  footer,
  hasOfflineBanner = true,
  style,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const [footerHeight, setFooterHeight] = useState(0);
  const [updatedAt, setAgeReports] = useOldestUpdate();
  return (
    <View style={[styles.screen, style]}>
      {hasOfflineBanner && !isOnline && <OfflineBanner updatedAt={updatedAt} />}
      <DataAgeContext value={setAgeReports}>
        {header && <FixedHeader>{header}</FixedHeader>}
        <FooterHeightContext value={footer ? footerHeight : 0}>
          {children}
        </FooterHeightContext>
      </DataAgeContext>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { ...READABLE_COLUMN, flex: 1, backgroundColor: colors.background },
}));
