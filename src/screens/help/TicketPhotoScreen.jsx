import Screen from '../../components/layout/Screen';
import PhotoViewer from '../../components/ui/PhotoViewer';

export default function TicketPhotoScreen({ route }) {
  return (
    <Screen>
      <PhotoViewer photoUrl={route.params.photoUrl} label="Photo" />
    </Screen>
  );
}
