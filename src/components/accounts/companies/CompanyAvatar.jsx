import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../../theme/metrics';
import Avatar from '../../ui/Avatar';

/** Square, where a member's is round. */
export default function CompanyAvatar({ company, large = false }) {
  return (
    <Avatar
      member={company}
      textVariant={large ? 'heading' : 'label'}
      style={large ? styles.large : styles.small}
    />
  );
}

const styles = StyleSheet.create({
  small: { borderRadius: radii.input },
  large: {
    width: sizes.button,
    height: sizes.button,
    borderRadius: radii.card,
  },
});
