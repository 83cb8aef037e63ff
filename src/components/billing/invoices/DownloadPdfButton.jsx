import Download from 'lucide-react-native/icons/download';
import ShareFileButton from '../../ui/ShareFileButton';

/** `invoice` can also be a credit note. */
export default function DownloadPdfButton({ invoice }) {
  const file = {
    path: invoice.pdfUrl,
    fileName: `${invoice.number}.pdf`,
    mimeType: 'application/pdf',
  };
  return <ShareFileButton title="Download PDF" icon={Download} file={file} />;
}
