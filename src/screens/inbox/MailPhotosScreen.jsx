import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import { useShareFile } from '../../api/client/files';
import PhotoViewer from '../../components/inbox/mail/PhotoViewer';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Column from '../../components/ui/Column';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import { showErrorToast } from '../../components/ui/Toast';
import { useScreenTitle } from '../../hooks/useScreenTitle';

/** Shows a notice's photo, or the pages of its scan. */
export default function MailPhotosScreen({ navigation, route }) {
  const { photoUrls, index = 0 } = route.params;
  const photoUrl = photoUrls[index];
  const hasPages = photoUrls.length > 1;
  const title = hasPages ? `Page ${index + 1} of ${photoUrls.length}` : 'Photo';
  const shareFile = useShareFile();
  useScreenTitle(title);

  function sharePhoto() {
    shareFile.mutate(
      {
        path: photoUrl,
        fileName: `mail-${index + 1}.jpg`,
        mimeType: 'image/jpeg',
      },
      { onError: showErrorToast },
    );
  }

  function renderPageButton(icon, label, targetIndex) {
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={!photoUrls[targetIndex]}
        onPress={() => navigation.setParams({ index: targetIndex })}
      />
    );
  }

  return (
    <Screen
      footer={
        <Row>
          {hasPages &&
            renderPageButton(ChevronLeft, 'Previous page', index - 1)}
          <Column fill>
            <Button
              title="Save or share"
              variant="tonal"
              icon={Share}
              requiresConnection
              loading={shareFile.isPending}
              onPress={sharePhoto}
            />
          </Column>
          {hasPages && renderPageButton(ChevronRight, 'Next page', index + 1)}
        </Row>
      }
    >
      <PhotoViewer key={photoUrl} photoUrl={photoUrl} label={title} />
    </Screen>
  );
}
