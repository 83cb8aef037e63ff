import Download from 'lucide-react-native/icons/download';
import { useShareFile } from '../../../api/client/files';
import Button from '../../ui/Button';
import { showErrorToast } from '../../ui/Toast';

export default function DownloadPdfButton({ invoice }) {
  const shareFile = useShareFile();
  const file = {
    path: invoice.pdfUrl,
    fileName: `${invoice.number}.pdf`,
    mimeType: 'application/pdf',
  };
  return (
    <Button
      title="Download PDF"
      variant="tonal"
      icon={Download}
      loading={shareFile.isPending}
      requiresConnection
      onPress={() => shareFile.mutate(file, { onError: showErrorToast })}
    />
  );
}
