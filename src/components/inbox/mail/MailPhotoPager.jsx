import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import Screen from '../../layout/Screen';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import IconButton from '../../ui/IconButton';
import PhotoViewer from '../../ui/PhotoViewer';
import Row from '../../ui/Row';
import ShareFileButton from '../../ui/ShareFileButton';

/** A screen with the scan page at `pageIndex`, or without an index, the notice's photo. */
export default function MailPhotoPager({ notice, pageIndex }) {
  const [index, setIndex] = useState(pageIndex ?? 0);
  const photoUrls =
    pageIndex === undefined ? [notice.photoUrl] : notice.scanPageUrls;
  const photoUrl = photoUrls[index];
  const hasPages = photoUrls.length > 1;
  const title = hasPages ? `Page ${index + 1} of ${photoUrls.length}` : 'Photo';
  const file = {
    path: photoUrl,
    fileName: `mail-${index + 1}.jpg`,
    mimeType: 'image/jpeg',
  };
  useScreenTitle(title);

  function renderPageButton(icon, label, targetIndex) {
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={!photoUrls[targetIndex]}
        onPress={() => setIndex(targetIndex)}
      />
    );
  }

  if (!photoUrl)
    return (
      <Screen>
        <EmptyState icon={ImageOff} title="This photo was removed" />
      </Screen>
    );

  return (
    <Screen
      footer={
        <Row>
          {hasPages &&
            renderPageButton(ChevronLeft, 'Previous page', index - 1)}
          <Column fill>
            <ShareFileButton title="Save or share" icon={Share} file={file} />
          </Column>
          {hasPages && renderPageButton(ChevronRight, 'Next page', index + 1)}
        </Row>
      }
    >
      <PhotoViewer key={photoUrl} photoUrl={photoUrl} label={title} />
    </Screen>
  );
}
