import Text from './Text';

/** Secondary text. */
export default function Caption(props) {
  return <Text variant="caption" color="textMuted" {...props} />;
}
