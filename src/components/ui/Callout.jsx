import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { joinDetails } from '../../lib/text';
import { useTheme } from '../../theme';
import { radii, spacing } from '../../theme/metrics';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const ICONS_BY_TONE = {
  error: CircleAlert,
  warning: TriangleAlert,
  info: Info,
  success: CircleCheck,
};

/** A tinted message inside a screen. `children`, such as a button, follow the text. */
export default function Callout({ tone, title, message, children }) {
  const { backgroundColor } = useTheme().tones[tone];
  useAnnouncement(tone === 'error' && joinDetails(title, message));
  return (
    <Column gap="md" style={[styles.callout, { backgroundColor }]}>
      <Row accessible role="alert" align="flex-start">
        <Icon icon={ICONS_BY_TONE[tone]} color={tone} />
        <Column fill>
          {title && (
            <Text variant="label" weight="bold" color={tone}>
              {title}
            </Text>
          )}
          {message && (
            <Text variant="label" weight="regular" color={tone}>
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  callout: { padding: spacing.md, borderRadius: radii.input },
});
