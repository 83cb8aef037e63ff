import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useSignOut } from '../../api/auth';
import { useCurrentMember } from '../../api/home';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import DetailRow from '../../components/ui/DetailRow';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';

export default function SettingsScreen() {
  const member = useCurrentMember();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <ScrollContent>
        <RowGroup>
          <ListRow
            leading={<Avatar member={member} />}
            title={member.name}
            subtitle={member.company}
          />
          <DetailRow label="E-mail" value={member.email} />
        </RowGroup>
        <Button
          title="Sign out"
          variant="outline"
          icon={LogOut}
          onPress={() => setIsConfirming(true)}
        />
      </ScrollContent>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out?"
          message="Everything saved on this phone for offline use is erased."
          confirmButton={{
            title: 'Sign out',
            loading: signOut.isPending,
            onPress: signOut.mutate,
          }}
          dismissTitle="Stay signed in"
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
