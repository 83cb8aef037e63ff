import { StyleSheet, View } from 'react-native';
import { getInitials } from '../../lib/text';
import { useTheme } from '../../theme';
import { radii, sizes } from '../../theme/metrics';
import Photo from './Photo';
import Text from './Text';

const TONES = ['primary', 'success', 'warning', 'info'];

function selectTone(memberId) {
  const checksum = Array.from(memberId).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return TONES[checksum % TONES.length];
}

/** The initials also show while the photo loads. */
export default function Avatar({
  member,
  large = false,
  textVariant = large ? 'display' : 'label',
  style,
}) {
  const { color, backgroundColor } = useTheme().tones[selectTone(member.id)];
  return (
    <View
      aria-hidden
      style={[styles.avatar, large && styles.large, { backgroundColor }, style]}
    >
      <Text
        variant={textVariant}
        weight="bold"
        allowFontScaling={false}
        style={{ color }}
      >
        {getInitials(member.name)}
      </Text>
      {member.photoUrl && (
        <Photo
          photoUrl={member.photoUrl}
          size="thumbnail"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: sizes.avatarLarge, height: sizes.avatarLarge },
});
