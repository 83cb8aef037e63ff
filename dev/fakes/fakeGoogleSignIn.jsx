import { create } from 'zustand';
import Avatar from '../../src/components/ui/Avatar';
import BottomSheet from '../../src/components/ui/BottomSheet';
import ListRow from '../../src/components/ui/ListRow';
import RowGroup from '../../src/components/ui/RowGroup';
import demoLogins from '../demoLogins.json';

const usePendingRequestStore = create(() => ({ resolve: null }));

/** The dev server accepts an e-mail address as the ID token. */
export const fakeGoogleSignIn = {
  requestIdToken: () =>
    new Promise(resolve => usePendingRequestStore.setState({ resolve })),
};

export function FakeGoogleAccountSheet() {
  const { resolve } = usePendingRequestStore();

  function finishRequest(idToken) {
    usePendingRequestStore.setState({ resolve: null });
    resolve?.(idToken);
  }

  return (
    <BottomSheet
      title="Choose a demo account"
      visible={Boolean(resolve)}
      onClose={() => finishRequest(null)}
    >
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
    </BottomSheet>
  );
}
