import { useState } from 'react';
import Button from './Button';
import MutationDialog from './MutationDialog';

/** A Button that opens a MutationDialog, whose props `dialog` holds. */
export default function ConfirmButton({ dialog, ...buttonProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        requiresConnection
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <MutationDialog onClose={() => setIsOpen(false)} {...dialog} />
      )}
    </>
  );
}
