import Amount from './Amount';
import Column from './Column';
import GradientSurface from './GradientSurface';
import Text from './Text';

/** The gradient card that leads a screen with one amount. */
export default function SummaryCard({
  label,
  amount,
  currency,
  caption,
  children,
}) {
  return (
    <GradientSurface>
      <Column gap="xs">
        <Text variant="section" color="onGradient">
          {label}
        </Text>
        <Amount amount={amount} currency={currency} color="onGradient" />
        {caption && (
          <Text variant="caption" weight="semibold" color="onGradient">
            {caption}
          </Text>
        )}
        {children}
      </Column>
    </GradientSurface>
  );
}
