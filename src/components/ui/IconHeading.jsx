import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Column from './Column';
import IconRing from './IconRing';
import Text from './Text';

/** A centered icon ring over a title and one line of explanation. */
export default function IconHeading({
  title,
  titleVariant = 'heading',
  message,
  children,
  ...ringProps
}) {
  return (
    <Column gap="sm" style={styles.heading}>
      <IconRing {...ringProps} />
      <Text
        role="heading"
        variant={titleVariant}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {message && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', paddingVertical: spacing.md },
  title: { marginTop: spacing.md },
});
