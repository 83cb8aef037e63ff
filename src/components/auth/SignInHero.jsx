import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '../../theme';
import brand from '../../theme/brand.json';
import { radii, sizes, spacing } from '../../theme/metrics';
import Column from '../ui/Column';
import GradientSurface from '../ui/GradientSurface';
import Row from '../ui/Row';
import Text from '../ui/Text';

const WINDOW_HEIGHT_SHARE = 0.46;
// Below this window width, the headline's first line would wrap at its full size.
const MIN_FULL_SIZE_WIDTH = 375;

export default function SignInHero() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <GradientSurface
      style={[
        styles.hero,
        {
          paddingTop: insets.top + spacing.xl,
          minHeight: height * WINDOW_HEIGHT_SHARE,
        },
      ]}
      motifStyle={styles.motif}
    >
      <Row>
        <Svg width={sizes.logo} height={sizes.logo} viewBox="0 0 36 36">
          <Rect width={36} height={36} rx={10} fill={colors.onGradient} />
          <Path d={brand.archPath} fill={colors.brand} />
        </Svg>
        <Text variant="heading" color="onGradient">
          Portico
        </Text>
      </Row>
      <Column gap="sm">
        <Text
          role="heading"
          variant={width < MIN_FULL_SIZE_WIDTH ? 'title' : 'display'}
          color="onGradient"
          compact
        >
          {'Your business center,\nin your pocket'}
        </Text>
        <Text color="onGradient">Invoices, rooms, calls and mail.</Text>
      </Column>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    marginBottom: spacing.field,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xl,
    borderRadius: 0,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  motif: { width: '82%' },
});
