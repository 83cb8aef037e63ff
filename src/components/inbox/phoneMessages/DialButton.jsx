import { openDialer } from '../../../hooks/openDialer';
import Button from '../../ui/Button';

export default function DialButton({ dialUrl, ...buttonProps }) {
  return <Button onPress={() => openDialer(dialUrl)} {...buttonProps} />;
}
