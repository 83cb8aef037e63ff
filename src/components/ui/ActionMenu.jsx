import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { Fragment, useState } from 'react';
import { Keyboard } from 'react-native';
import { usePermittedItems } from '../../hooks/usePermissions';
import BottomSheet from './BottomSheet';
import IconButton from './IconButton';
import ListRow from './ListRow';
import MutationDialog from './MutationDialog';
import RowGroup from './RowGroup';

/**
 * A button that opens a sheet of less common actions. Each of `actions` is falsy, or has
 * `{ title, icon, tone?, subtitle?, disabled?, permission? }` and one of:
 * - `onPress`;
 * - `routeName`, which opens with `params`;
 * - `dialog`, the props of a MutationDialog;
 * - `step`, `{ title, renderContent(closeSheet) }`, which replaces the list in the same sheet,
 *   because iOS presents one modal at a time;
 * - `openSystemDialog`, which works offline. The sheet stays open until its promise resolves,
 *   because iOS would dismiss the system's dialog with the sheet.
 */
export default function ActionMenu({
  title,
  actions,
  params,
  label = `More actions for ${title}`,
  ButtonContainer = Fragment,
}) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  // Both are captured on the tap, so that a refetch cannot change what is being confirmed.
  const [openStep, setOpenStep] = useState(null);
  const [openDialog, setOpenDialog] = useState(null);
  const permittedActions = usePermittedItems(actions.filter(Boolean));
  const closeSheet = () => setIsOpen(false);

  function openSheet() {
    Keyboard.dismiss();
    setOpenStep(null);
    setIsOpen(true);
  }

  function runAction({ onPress, routeName, dialog, step, openSystemDialog }) {
    if (step) return setOpenStep(step);
    if (openSystemDialog) return openSystemDialog().then(closeSheet);
    closeSheet();
    if (dialog) setOpenDialog(dialog);
    else if (onPress) onPress();
    else navigation.navigate(routeName, params);
  }

  function handleDialogSuccess() {
    setOpenDialog(null);
    openDialog.onSuccess?.();
  }

  return (
    <>
      {permittedActions.length > 0 && (
        <ButtonContainer>
          <IconButton
            icon={EllipsisVertical}
            label={label}
            color="textMuted"
            onPress={openSheet}
          />
        </ButtonContainer>
      )}
      <BottomSheet
        title={openStep?.title ?? title}
        visible={isOpen}
        onClose={closeSheet}
      >
        {openStep ? (
          openStep.renderContent(closeSheet)
        ) : (
          <RowGroup>
            {permittedActions.map(action => (
              <ListRow
                key={action.title}
                icon={action.icon}
                tone={action.tone}
                title={action.title}
                subtitle={action.subtitle}
                disabled={action.disabled}
                requiresConnection={!action.openSystemDialog}
                isAction
                onPress={() => runAction(action)}
              />
            ))}
          </RowGroup>
        )}
      </BottomSheet>
      {openDialog && (
        <MutationDialog
          {...openDialog}
          onSuccess={handleDialogSuccess}
          onClose={() => setOpenDialog(null)}
        />
      )}
    </>
  );
}
