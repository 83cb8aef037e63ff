import { useState } from 'react';
import { useDeleteMailPhoto } from '../../../api/inbox/deskMailNotices';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Field from '../../ui/Field';
import MutationDialog from '../../ui/MutationDialog';
import PhotoSourceButtons from '../../ui/PhotoSourceButtons';

/** Replaces or removes one page of a scan. Open while mounted. `onReplace` receives the new photo. */
export default function ScanPageSheet({
  pageUrl,
  pageNumber,
  onReplace,
  onClose,
}) {
  const deletePage = useDeleteMailPhoto();
  const [isRemoving, setIsRemoving] = useState(false);

  function replacePage(photo) {
    onClose();
    onReplace(photo);
  }

  if (isRemoving) {
    return (
      <MutationDialog
        title="Remove this page?"
        message="Its photo is deleted from the scan."
        confirmTitle="Remove"
        mutation={deletePage}
        variables={pageUrl}
        successMessage="Page removed"
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={`Page ${pageNumber}`} visible onClose={onClose}>
      <Field label="Replace it with a new photo">
        <PhotoSourceButtons requiresConnection onPick={replacePage} />
      </Field>
      <Button
        title="Remove page"
        variant="danger"
        requiresConnection
        onPress={() => setIsRemoving(true)}
      />
    </BottomSheet>
  );
}
