import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { usePermittedItems } from '../../hooks/usePermissions';
import BottomSheet from '../ui/BottomSheet';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import HeaderAction from './HeaderAction';

/**
 * The header's menu of less common actions. Each of `actions` is falsy, or has
 * `{ title, icon, tone?, subtitle?, disabled?, permission? }` and either `onPress` or a `routeName`,
 * which opens with `params`.
 */
export default function ScreenMenu({ title, actions, params }) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const permittedActions = usePermittedItems(actions.filter(Boolean));
  if (permittedActions.length === 0) return null;

  function runAction({ onPress, routeName }) {
    setIsOpen(false);
    if (onPress) onPress();
    else navigation.navigate(routeName, params);
  }

  return (
    <>
      <HeaderAction>
        <IconButton
          icon={EllipsisVertical}
          label="More actions"
          onPress={() => setIsOpen(true)}
        />
      </HeaderAction>
      <BottomSheet
        title={title}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <RowGroup>
          {permittedActions.map(action => (
            <ListRow
              key={action.title}
              icon={action.icon}
              tone={action.tone}
              title={action.title}
              subtitle={action.subtitle}
              disabled={action.disabled}
              requiresConnection
              onPress={() => runAction(action)}
            />
          ))}
        </RowGroup>
      </BottomSheet>
    </>
  );
}
