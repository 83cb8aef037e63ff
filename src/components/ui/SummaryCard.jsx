import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/metrics';
import Amount from './Amount';
import Button from './Button';
import Column from './Column';
import GradientSurface from './GradientSurface';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/**
 * The gradient card for a screen's one amount that needs action. `tone` is 'alert' if it is overdue.
 * `action` holds the props of a Button, which moves below an amount that leaves it no room.
 */
export default function SummaryCard({
  label,
  amount,
  currency,
  caption,
  tone,
  action,
  children,
}) {
  const isAlert = tone === 'alert';
  return (
    <GradientSurface tone={tone}>
      <Column gap="xs">
        <Row gap="label">
          {isAlert && (
            <Icon
              icon={CircleAlert}
              color="onGradient"
              size={sizes.iconSmall}
            />
          )}
          <Text variant="section" color="onGradient">
            {label}
          </Text>
        </Row>
        <Row justify="space-between" wrap style={styles.body}>
          <Column style={styles.figures}>
            <Amount amount={amount} currency={currency} color="onGradient" />
            {caption && (
              <Text variant="caption" weight="semibold" color="onGradient">
                {caption}
              </Text>
            )}
          </Column>
          {action && (
            <Button
              variant={isAlert ? 'inverseAlert' : 'inverse'}
              compact
              requiresConnection
              {...action}
            />
          )}
        </Row>
        {children}
      </Column>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  body: { alignItems: 'flex-end' },
  figures: { flexShrink: 1 },
});
