import Button from '../../src/components/ui/Button';

function NoteScreen({ navigation, route }) {
  return (
    <Button
      title={`Close note ${route.params.noteId}`}
      onPress={navigation.goBack}
    />
  );
}

function FailingScreen() {
  throw new Error('Render failed');
}

export const FAKE_ROUTES = [
  { name: 'Note', component: NoteScreen, path: 'notes/:noteId' },
  { name: 'Failing', component: FailingScreen, path: 'failing' },
];
