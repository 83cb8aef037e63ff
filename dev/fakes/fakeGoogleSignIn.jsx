import { Modal, ScrollView } from 'react-native';
import { create } from 'zustand';
import Avatar from '../../src/components/ui/Avatar';
import Button from '../../src/components/ui/Button';
import ListRow from '../../src/components/ui/ListRow';
import RowGroup from '../../src/components/ui/RowGroup';
import { createStyleHook } from '../../src/theme';
import { spacing } from '../../src/theme/metrics';
import demoLogins from '../demoLogins.json';

const usePendingRequestStore = create(() => ({ resolve: null }));

/** The dev server accepts an e-mail address as the ID token. */
export const fakeGoogleSignIn = {
  requestIdToken: () =>
    new Promise(resolve => usePendingRequestStore.setState({ resolve })),
};

export function FakeGoogleAccountDialog() {
  const styles = useStyles();
  const { resolve } = usePendingRequestStore();

  function finishRequest(idToken) {
    usePendingRequestStore.setState({ resolve: null });
    resolve?.(idToken);
  }

  return (
    <Modal
      transparent
      visible={Boolean(resolve)}
      onRequestClose={() => finishRequest(null)}
    >
      <ScrollView contentContainerStyle={styles.backdrop}>
        <RowGroup>
          {demoLogins.map(({ email, name, description }) => (
            <ListRow
              key={email}
              leading={<Avatar member={{ id: email, name }} />}
              title={name}
              subtitle={description}
              onPress={() => finishRequest(email)}
            />
          ))}
        </RowGroup>
        <Button
          title="Cancel"
          variant="outline"
          onPress={() => finishRequest(null)}
        />
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  backdrop: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
}));
