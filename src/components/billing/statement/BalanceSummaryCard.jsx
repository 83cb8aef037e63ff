import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { useCenter } from '../../../api/dashboards/home';
import { isPositiveAmount } from '../../../lib/money';
import { sizes, spacing } from '../../../theme/metrics';
import Button from '../../ui/Button';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import SummaryCard from '../../ui/SummaryCard';
import Text from '../../ui/Text';

/** The gradient card of Home and Billing. `action` holds the props of an optional Button. */
export default function BalanceSummaryCard({
  label,
  balance,
  caption,
  action,
}) {
  const { currency } = useCenter();
  return (
    <SummaryCard label={label} amount={balance} currency={currency}>
      <Row justify="space-between" wrap style={styles.footer}>
        <Row gap="label" style={styles.caption}>
          <Icon
            icon={isPositiveAmount(balance) ? Clock : CircleCheck}
            color="onGradient"
            size={sizes.iconSmall}
          />
          <Text variant="caption" weight="semibold" color="onGradient">
            {caption}
          </Text>
        </Row>
        {action && (
          <Button variant="inverse" compact requiresConnection {...action} />
        )}
      </Row>
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
  },
  caption: { flexShrink: 1 },
});
