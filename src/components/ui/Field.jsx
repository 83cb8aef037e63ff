import { useAnnouncement } from '../../hooks/useAnnouncement';
import Caption from './Caption';
import Column from './Column';
import Text from './Text';

/** Puts a label above a control, and its error or hint below. */
export default function Field({
  label,
  optional = false,
  hint,
  error,
  children,
}) {
  useAnnouncement(error?.message);
  return (
    <Column gap="label">
      {label && (
        <Text variant="label">
          {label}
          {optional && (
            <Text variant="label" weight="regular" color="textMuted">
              {' (optional)'}
            </Text>
          )}
        </Text>
      )}
      {children}
      {error && (
        <Text role="alert" variant="caption" color="error">
          {error.message}
        </Text>
      )}
      {!error && hint && <Caption>{hint}</Caption>}
    </Column>
  );
}
