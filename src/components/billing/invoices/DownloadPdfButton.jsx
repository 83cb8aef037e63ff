import Download from 'lucide-react-native/icons/download';
import ShareFileButton from '../../ui/ShareFileButton';

/** `document` is an invoice, a credit note or a money movement. */
export default function DownloadPdfButton({ document }) {
  const file = {
    path: document.pdfUrl,
    fileName: `${document.number}.pdf`,
    mimeType: 'application/pdf',
  };
  return <ShareFileButton title="Download PDF" icon={Download} file={file} />;
}
