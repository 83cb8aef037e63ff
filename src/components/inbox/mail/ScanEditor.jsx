import { useState } from 'react';
import { useDeleteMailPhoto } from '../../../api/inbox/deskMailNotices';
import Field from '../../ui/Field';
import MutationDialog from '../../ui/MutationDialog';
import PhotoSourceButtons from '../../ui/PhotoSourceButtons';
import SectionLabel from '../../ui/SectionLabel';
import PhotoUploadError from './PhotoUploadError';
import ScanPageGrid from './ScanPageGrid';

/** Uploads each page as soon as it is picked, through the `addPage` mutation. */
export default function ScanEditor({ pageUrls, addPage, onOpenPage }) {
  const deletePage = useDeleteMailPhoto();
  const [removedPageUrl, setRemovedPageUrl] = useState(null);
  const nextPageNumber = pageUrls.length + 1;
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
      <PhotoUploadError upload={addPage} />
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
          onPick={addPage.mutate}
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
