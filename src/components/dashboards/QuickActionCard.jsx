import { sizes } from '../../theme/metrics';
import Column from '../ui/Column';
import GradientSurface from '../ui/GradientSurface';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

export default function QuickActionCard({ title, icon, gradient, onPress }) {
  return (
    <Touchable requiresConnection onPress={onPress}>
      <GradientSurface gradient={gradient}>
        <Column gap="field">
          <Icon icon={icon} color="onGradient" size={sizes.iconLarge} />
          <Text variant="heading" color="onGradient">
            {title}
          </Text>
        </Column>
      </GradientSurface>
    </Touchable>
  );
}
