import { LinearGradient } from 'expo-linear-gradient';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { StyleSheet } from 'react-native';
import { createStyleHook } from '../../../theme';
import { gradients } from '../../../theme/colors';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Icon from '../../ui/Icon';
import Photo from '../../ui/Photo';

/** `variant` is 'thumbnail', or for the top of a card 'card' or 'cover', which fills its parent. */
export default function RoomPhoto({ room, variant, style }) {
  const styles = useStyles();
  const isThumbnail = variant === 'thumbnail';
  const photoStyle = [
    styles.photo,
    !isThumbnail && styles.cardTop,
    styles[variant],
    style,
  ];
  if (room.photoUrl)
    return (
      <Photo
        photoUrl={room.photoUrl}
        size={isThumbnail ? 'thumbnail' : 'full'}
        style={photoStyle}
      />
    );
  return (
    <LinearGradient
      colors={gradients.brand}
      style={[photoStyle, variant === 'cover' && styles.iconInCorner]}
    >
      <Icon
        icon={DoorOpen}
        color="onGradient"
        size={isThumbnail ? sizes.iconLarge : sizes.iconHero}
      />
    </LinearGradient>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.divider,
  },
  cardTop: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.input,
  },
  card: { height: sizes.cardPhoto },
  cover: StyleSheet.absoluteFill,
  // Clear of the text over a cover.
  iconInCorner: {
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: spacing.card,
  },
}));
