import { LinearGradient } from 'expo-linear-gradient';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { createStyleHook } from '../../../theme';
import { gradients } from '../../../theme/colors';
import { radii, sizes } from '../../../theme/metrics';
import Icon from '../../ui/Icon';
import Photo from '../../ui/Photo';

/** `variant` is 'thumbnail', or 'card' or 'hero' for the top of a card. */
export default function RoomPhoto({ room, variant }) {
  const styles = useStyles();
  const isThumbnail = variant === 'thumbnail';
  const style = [styles.photo, !isThumbnail && styles.cardTop, styles[variant]];
  if (room.photoUrl)
    return (
      <Photo
        photoUrl={room.photoUrl}
        size={isThumbnail ? 'thumbnail' : 'full'}
        style={style}
      />
    );
  return (
    <LinearGradient colors={gradients.brand} style={style}>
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
  hero: { height: sizes.heroPhoto },
}));
