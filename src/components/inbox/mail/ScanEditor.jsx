import { useState } from 'react';
import { isRefused } from '../../../api/client/httpClient';
import { useWrite } from '../../../hooks/useWrite';
import Button from '../../ui/Button';
import ErrorCallout from '../../ui/ErrorCallout';
import Field from '../../ui/Field';
import PhotoSourceButtons from '../../ui/PhotoSourceButtons';
import SectionLabel from '../../ui/SectionLabel';
import ScanPageGrid from './ScanPageGrid';
import ScanPageSheet from './ScanPageSheet';

/** Uploads each page as soon as it is picked, through the `uploadPage` mutation. */
export default function ScanEditor({ pageUrls, uploadPage, onOpenPage }) {
  const [editedPage, setEditedPage] = useState(null);
  const nextPageNumber = pageUrls.length + 1;
  const { startWrite, error } = useWrite();

  function startUpload(page) {
    startWrite({
      title: `Upload page ${page.pageNumber} of the scan`,
      send: () => uploadPage.mutateAsync(page),
      successMessage: page.pageUrl && 'Page replaced',
    });
  }

  function editPage(index) {
    setEditedPage({ pageUrl: pageUrls[index], pageNumber: index + 1 });
  }

  return (
    <>
      <SectionLabel title="Scan" />
      {pageUrls.length > 0 && (
        <ScanPageGrid
          pageUrls={pageUrls}
          onOpen={onOpenPage}
          onEdit={uploadPage.isPending ? null : editPage}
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
              onPress={() => startUpload(uploadPage.variables)}
            />
          )}
        </ErrorCallout>
      )}
      <Field
        label={
          uploadPage.isPending
            ? `Uploading page ${uploadPage.variables.pageNumber}…`
            : `Add a photo of page ${nextPageNumber}`
        }
      >
        <PhotoSourceButtons
          requiresConnection
          disabled={uploadPage.isPending}
          onPick={photo => startUpload({ photo, pageNumber: nextPageNumber })}
        />
      </Field>
      {editedPage && (
        <ScanPageSheet
          {...editedPage}
          onReplace={photo => startUpload({ ...editedPage, photo })}
          onClose={() => setEditedPage(null)}
        />
      )}
    </>
  );
}
