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

export const FAKE_ROUTES = {
  Note: { screen: NoteScreen, path: 'notes/:noteId' },
  Failing: { screen: FailingScreen, path: 'failing' },
};
