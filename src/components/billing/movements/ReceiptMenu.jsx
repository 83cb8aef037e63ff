import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import ScreenMenu from '../../layout/ScreenMenu';
import { MOVEMENT_KINDS } from './movementLabels';
import ReverseMovementDialog from './ReverseMovementDialog';

export default function ReceiptMenu({ movement }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const reverseAction = !movement.reversedAt && {
    title: `Reverse this ${MOVEMENT_KINDS[movement.kind].name.toLowerCase()}`,
    subtitle: "If it was a mistake, or didn't go through",
    icon: Undo2,
    tone: 'error',
    permission: 'billing',
    onPress: () => setIsDialogOpen(true),
  };
  return (
    <>
      <ScreenMenu title={movement.companyName} actions={[reverseAction]} />
      {isDialogOpen && (
        <ReverseMovementDialog
          movement={movement}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
