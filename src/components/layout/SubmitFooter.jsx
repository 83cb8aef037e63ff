import { capitalizeText, truncateText } from '../../lib/text';
import Button from '../ui/Button';
import Callout from '../ui/Callout';
import ErrorCallout from '../ui/ErrorCallout';
import Row from '../ui/Row';
import Text from '../ui/Text';
import RefreshError from './RefreshError';

// The footer does not scroll.
const MAX_CHANGE_LENGTH = 120;
/**
 * The button that sends a write, under its `error` and `children`. With a `price`, which is
 * `{ query, describe, subject? }`, the button waits for the query and shows the `{ label, value }` of its
 * data. `subject` names a figure that is not a price.
 */
export default function SubmitFooter({
  error,
  price,
  children,
  ...buttonProps
}) {
  const isPriceKnown =
    Boolean(price?.query.data) && !price.query.isPlaceholderData;
  return (
    <>
      {error?.changes ? (
        <Callout
          tone="warning"
          title="Someone else just changed this"
          message={[
            ...error.changes.map(change =>
              truncateText(change, MAX_CHANGE_LENGTH),
            ),
            'What you typed is kept. Check it, then save again.',
          ].join('\n')}
        />
      ) : (
        <ErrorCallout error={error} />
      )}
      {children}
      {price && <PriceLine {...price} />}
      <Button
        requiresConnection
        disabled={Boolean(price) && !isPriceKnown}
        {...buttonProps}
      />
    </>
  );
}

function PriceLine({ query, describe, subject = 'price' }) {
  if (query.isError && !query.data)
    return (
      <RefreshError
        query={query}
        title={`We couldn't work out the ${subject}`}
      />
    );
  const { label, value } = query.data
    ? describe(query.data)
    : {
        label: capitalizeText(subject),
        value: query.isPaused ? 'Needs a connection' : 'Checking…',
      };
  return (
    <Row accessible aria-live="polite" justify="space-between" wrap>
      <Text color="textMuted">{label}</Text>
      <Text variant="rowTitle">{value}</Text>
    </Row>
  );
}
