import { useIsMutating } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useUpdateProfile } from '../../api/accounts/profile';
import { useRevokeOwnSessions } from '../../api/auth/sessions';
import { useCurrentMember } from '../../api/dashboards/home';
import CenterContactCard from '../../components/accounts/profile/CenterContactCard';
import ProfileCard from '../../components/accounts/profile/ProfileCard';
import { openPrivacyPage } from '../../components/auth/openPrivacyPage';
import SignOutEverywhereRow from '../../components/auth/SignOutEverywhereRow';
import HelpRow from '../../components/help/HelpRow';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import PushPermissionBanner from '../../components/notifications/PushPermissionBanner';
import Button from '../../components/ui/Button';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import SwitchRow from '../../components/ui/SwitchRow';
import { showErrorToast } from '../../hooks/toasts';
import { useWrite } from '../../hooks/useWrite';
import { endSession } from '../../stores/sessionStore';

const STAFF_LISTING_PROPS = {
  subtitle: 'Reception staff are always listed',
  value: true,
  disabled: true,
};

export default function SettingsScreen({ navigation }) {
  const member = useCurrentMember();
  const isSaving = useIsMutating() > 0;
  const revokeSessions = useRevokeOwnSessions();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  return (
    <Screen>
      <ScrollContent>
        <ProfileCard member={member} />
        {member.notificationsEnabled && <PushPermissionBanner />}
        <SectionLabel title="Preferences" />
        <RowGroup>
          <PreferenceSwitch
            name="notificationsEnabled"
            icon={Bell}
            title="Notifications"
            subtitle="Calls, mail, guests and chats"
          />
          <PreferenceSwitch
            name="listed"
            icon={Users}
            title="Listed in directory"
            subtitle="Other members can find you"
            {...(member.role === 'staff' && STAFF_LISTING_PROPS)}
          />
          <ListRow
            icon={Ban}
            title="Blocked members"
            onPress={() => navigation.navigate('BlockedMembers')}
          />
        </RowGroup>
        <SectionLabel title="Your center" />
        <RowGroup>
          <HelpRow />
          <ListRow
            icon={Megaphone}
            title="Announcements"
            onPress={() => navigation.navigate('Announcements')}
          />
        </RowGroup>
        <CenterContactCard />
        <SectionLabel title="Account" />
        <RowGroup>
          <ListRow
            role="link"
            icon={Lock}
            tone="neutral"
            title="Privacy"
            subtitle="What is stored, and who sees it"
            onPress={openPrivacyPage}
          />
          <ListRow
            icon={LogOut}
            tone="neutral"
            title="Sign out"
            subtitle={member.email}
            trailing={null}
            onPress={() => setIsConfirmingSignOut(true)}
          />
          <SignOutEverywhereRow
            mutation={revokeSessions}
            message="You're signed out on every phone, this one too. Each erases its saved data when it next connects."
          />
          <ListRow
            icon={Trash}
            tone="error"
            title="Delete account"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollContent>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title="Sign out?"
          message={
            isSaving
              ? 'Something is still being saved, and may be lost if you sign out now.'
              : 'Everything saved on this phone for offline use is erased.'
          }
          closeTitle="Stay signed in"
          onClose={() => setIsConfirmingSignOut(false)}
        >
          <Button title="Sign out" variant="danger" onPress={endSession} />
        </ConfirmDialog>
      )}
    </Screen>
  );
}

/** Saves the boolean profile field `name`. The switch moves at once, and moves back if the save fails. */
function PreferenceSwitch({ name, icon, ...switchProps }) {
  const member = useCurrentMember();
  const { mutateAsync, isPending, variables } = useUpdateProfile();
  const { startWrite } = useWrite();
  return (
    <SwitchRow
      icon={icon}
      value={isPending ? variables[name] : member[name]}
      requiresConnection
      onChange={value =>
        startWrite({
          title: `Change ${switchProps.title}`,
          send: () => mutateAsync({ [name]: value }),
          onError: showErrorToast,
        })
      }
      {...switchProps}
    />
  );
}
