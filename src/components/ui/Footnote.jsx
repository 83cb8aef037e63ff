import { sizes } from '../../theme/metrics';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A centered caption with an optional icon. */
export default function Footnote({ icon, children }) {
  return (
    <Row gap="label" justify="center">
      {icon && <Icon icon={icon} size={sizes.iconSmall} />}
      <Text variant="caption" color="textMuted" align="center">
        {children}
      </Text>
    </Row>
  );
}
