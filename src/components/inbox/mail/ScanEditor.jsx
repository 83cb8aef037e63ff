import { useState } from 'react';
import { isRefused } from '../../../api/client/httpClient';
import { useDeleteMailPhoto } from '../../../api/inbox/deskMailNotices';
import { useWrite } from '../../../hooks/useWrite';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import Field from '../../ui/Field';
import MutationDialog from '../../ui/MutationDialog';
import PhotoSourceButtons from '../../ui/PhotoSourceButtons';
import SectionLabel from '../../ui/SectionLabel';
import ScanPageGrid from './ScanPageGrid';

/** Uploads each page as soon as it is picked, through the `addPage` mutation. */
export default function ScanEditor({ pageUrls, addPage, onOpenPage }) {
  const deletePage = useDeleteMailPhoto();
  const [removedPageUrl, setRemovedPageUrl] = useState(null);
  const nextPageNumber = pageUrls.length + 1;
  const { startWrite, error } = useWrite();

  function uploadPage(photo) {
    startWrite({
      title: `Add page ${nextPageNumber} to the scan`,
      send: () => addPage.mutateAsync(photo),
    });
  }

  return (
    <>
      <SectionLabel title="Scan" />
      {pageUrls.length > 0 && (
        <ScanPageGrid
          pageUrls={pageUrls}
          onOpen={onOpenPage}
          onRemove={setRemovedPageUrl}
        />
      )}
      {error && (
        <ErrorCallout error={error} title="The photo wasn't uploaded">
          {!isRefused(error) && (
            <Button
              title="Retry upload"
              variant="outline"
              compact
              requiresConnection
              onPress={() => uploadPage(addPage.variables)}
            />
          )}
        </ErrorCallout>
      )}
      <Field
        label={
          addPage.isPending
            ? `Uploading page ${nextPageNumber}…`
            : `Add a photo of page ${nextPageNumber}`
        }
      >
        <PhotoSourceButtons
          requiresConnection
          disabled={addPage.isPending}
          onPick={uploadPage}
        />
      </Field>
      {removedPageUrl && (
        <MutationDialog
          title="Remove this page?"
          message="Its photo is deleted from the scan."
          confirmTitle="Remove"
          mutation={deletePage}
          variables={removedPageUrl}
          successMessage="Page removed"
          onClose={() => setRemovedPageUrl(null)}
        />
      )}
    </>
  );
}
