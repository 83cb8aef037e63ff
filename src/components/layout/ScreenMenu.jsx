import ActionMenu from '../ui/ActionMenu';
import HeaderAction from './HeaderAction';

/** An ActionMenu whose button is in the stack's header. */
export default function ScreenMenu(props) {
  return (
    <ActionMenu
      label="More actions"
      ButtonContainer={HeaderAction}
      {...props}
    />
  );
}
