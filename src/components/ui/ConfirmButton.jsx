import { useState } from 'react';
import Button from './Button';
import MutationDialog from './MutationDialog';

/** A Button that opens a MutationDialog, whose props `dialog` holds. */
export default function ConfirmButton({ dialog, ...buttonProps }) {
  // Captured when the dialog opens, so that a refetch cannot change what is being confirmed.
  const [openDialog, setOpenDialog] = useState(null);
  return (
    <>
      <Button
        requiresConnection
        onPress={() => setOpenDialog(dialog)}
        {...buttonProps}
      />
      {openDialog && (
        <MutationDialog onClose={() => setOpenDialog(null)} {...openDialog} />
      )}
    </>
  );
}
