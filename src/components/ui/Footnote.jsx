import { sizes } from '../../theme/metrics';
import Caption from './Caption';
import Icon from './Icon';
import Row from './Row';

/** A centered caption with an optional icon. */
export default function Footnote({ icon, children }) {
  return (
    <Row gap="label" justify="center">
      {icon && <Icon icon={icon} size={sizes.iconSmall} />}
      <Caption align="center">{children}</Caption>
    </Row>
  );
}
